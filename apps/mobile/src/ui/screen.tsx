import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useLayoutEffect, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './bottom-bar';
import { Header } from './header';
import { Stack } from './layout';
import { useTheme } from './theme';
import { COLUMN_WIDTH, GUTTER } from './tokens';
import { useGoBack } from './use-go-back';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenProps {
  /** Shown in the header and as the browser's document title. */
  title: string;
  /** Keeps `actions` beside a long title, such as a product's. */
  truncateTitle?: boolean;
  /** Replaces the title in the header, as a logo or a search field does. */
  headerContent?: ReactNode;
  actions?: ReactNode;
  hideHeader?: boolean;
  hideBack?: boolean;
  onBack?: () => void;
  /** Pass false when `children` scroll by themselves, as a PagedList does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  /** Adds gutters and a gap between `children`. Sections and PagedList have their own. */
  padded?: boolean;
  /** Fixed above the home bar and the keyboard. */
  bottomBar?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Uses the whole window instead of the centred column. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  truncateTitle,
  headerContent,
  actions,
  hideHeader,
  hideBack,
  onBack,
  scroll = true,
  scrollRef,
  padded,
  bottomBar,
  onRefresh,
  wide,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  // The frame starts below the offline banner while that is shown.
  const frame = useSafeAreaFrame();
  const refreshProps = usePullToRefresh(onRefresh);
  const isTabScreen = use(TabBarLayoutContext) !== undefined;
  const hasBack = !hideBack && (!isTabScreen || onBack !== undefined);
  const bottomInset = isTabScreen ? 0 : insets.bottom;

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y - bottomInset}
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Stack
        flex
        role="main"
        style={[!wide && styles.column, { paddingTop: insets.top, paddingBottom: bottomInset }]}
      >
        {!hideHeader && (
          <Header
            title={title}
            truncateTitle={truncateTitle}
            actions={actions}
            onBack={hasBack ? (onBack ?? goBack) : undefined}
          >
            {headerContent}
          </Header>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, padded && styles.padded]}
            refreshControl={refreshProps && <RefreshControl {...refreshProps} tintColor={colors.textMuted} />}
          >
            {children}
          </ScrollView>
        ) : (
          <Stack flex style={padded && styles.padded}>
            {children}
          </Stack>
        )}
        <BottomBar>{bottomBar}</BottomBar>
      </Stack>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, paddingBottom: 24 },
  padded: { paddingHorizontal: GUTTER, paddingTop: 12, gap: 16 },
});
