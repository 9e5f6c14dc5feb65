import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BottomBar } from '../../ui/bottom-bar';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { useUiStrings } from '../../ui/strings';
import { GUTTER } from '../../ui/tokens';
import { useGoBack } from '../../ui/use-go-back';
import { useConsole } from './use-console';

export const IsDetailContext = createContext(false);

interface ConsolePageProps {
  /** Defaults to the section's title. */
  title?: string;
  actions?: ReactNode;
  bottomBar?: ReactNode;
  /** Pass false when `children` scroll by themselves. */
  scroll?: boolean;
  /** Gutters and a gap between `children`. Defaults to `scroll`. */
  padded?: boolean;
  children?: ReactNode;
}

/** The console's counterpart of Screen: a whole screen on a phone and a pane in a wide window. */
export function ConsolePage({
  title,
  actions,
  bottomBar,
  scroll = true,
  padded = scroll,
  children,
}: ConsolePageProps) {
  const t = useUiStrings();
  const { sectionTitle, isWide, closeRecord } = useConsole();
  const isDetail = use(IsDetailContext);
  const goBack = useGoBack();
  const leavePage = isDetail ? closeRecord : goBack;
  const contentStyle = padded && { padding: GUTTER, paddingBottom: 32, gap: 16 };

  return (
    <Stack flex>
      <Header
        title={title ?? sectionTitle}
        onBack={isWide ? undefined : leavePage}
        actions={
          <Row gap={4}>
            {actions}
            {isWide && isDetail && (
              <IconButton icon={X} color="textMuted" label={t('close')} onPress={closeRecord} />
            )}
          </Row>
        }
      />
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[{ flexGrow: 1 }, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <Stack flex style={contentStyle}>
          {children}
        </Stack>
      )}
      <BottomBar>{bottomBar}</BottomBar>
    </Stack>
  );
}
