import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './backdrop';
import { EnterTransition } from './enter-transition';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { ModalLayer } from './overlay-host';
import { useUiStrings } from './strings';
import { Text } from './text';
import { COLUMN_WIDTH, GUTTER } from './tokens';

const CENTERED_MIN_WINDOW_WIDTH = 768;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** Pass false when `children` scroll by themselves. The sheet then has its full height and no gutters. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A bottom sheet. iOS cannot present sibling modals, so render a second sheet among the first one's children. */
export function Sheet({ visible, title, onClose, footer, scroll = true, children }: SheetProps) {
  const t = useUiStrings();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width >= CENTERED_MIN_WINDOW_WIDTH;
  if (!visible) return null;

  return (
    <ModalLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, paddingTop: insets.top, justifyContent: isCentered ? 'center' : 'flex-end' }}
      >
        <Backdrop onPress={onClose} />
        <EnterTransition offsetY={isCentered ? 16 : 320} style={[styles.frame, !scroll && styles.fullHeight]}>
          <Stack
            background="background"
            border="border"
            radius="large"
            onAccessibilityEscape={onClose}
            style={[styles.panel, !isCentered && [styles.docked, { paddingBottom: insets.bottom }]]}
          >
            <Row style={styles.header}>
              <Text flex variant="title" heading={2} numberOfLines={2}>
                {title}
              </Text>
              <IconButton icon={X} color="textMuted" label={t('close')} onPress={onClose} />
            </Row>
            {scroll ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <Stack flex>{children}</Stack>
            )}
            {Boolean(footer) && (
              <Stack paddingX={GUTTER} paddingY={12} gap={8}>
                {footer}
              </Stack>
            )}
          </Stack>
        </EnterTransition>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: COLUMN_WIDTH, maxHeight: '90%', alignSelf: 'center' },
  fullHeight: { height: '90%' },
  panel: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  docked: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
    marginHorizontal: -1,
  },
  header: { paddingLeft: GUTTER, paddingRight: 4, paddingTop: 12, paddingBottom: 4 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 16, gap: 12 },
});
