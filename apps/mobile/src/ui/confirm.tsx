import { Modal, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Backdrop } from './backdrop';
import { Button } from './button';
import { EnterTransition } from './enter-transition';
import { Row, Stack } from './layout';
import { useUiStrings } from './strings';
import { Text } from './text';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

function settleRequest(isConfirmed: boolean) {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Shows a dialog and resolves to whether the user confirmed. */
export function askConfirmation(options: ConfirmOptions): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function useIsConfirming(): boolean {
  return useConfirmStore((state) => state.request !== null);
}

export function ConfirmDialog() {
  const t = useUiStrings();
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;
  const cancelRequest = () => settleRequest(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={request.title}
      onRequestClose={cancelRequest}
    >
      <Stack flex align="center" justify="center" padding={24}>
        <Backdrop onPress={cancelRequest} />
        <EnterTransition offsetY={16} style={styles.frame}>
          <Stack
            shrink
            background="background"
            border="border"
            radius="large"
            padding={20}
            gap={20}
            onAccessibilityEscape={cancelRequest}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <Text variant="title" heading={2}>
                {request.title}
              </Text>
              {request.message !== undefined && <Text color="textMuted">{request.message}</Text>}
            </ScrollView>
            <Row gap={8} align="stretch">
              <Button
                flex
                variant="neutral"
                label={request.cancelLabel ?? t('cancel')}
                onPress={cancelRequest}
              />
              <Button
                flex
                variant={request.destructive ? 'danger' : 'primary'}
                label={request.confirmLabel ?? t('confirm')}
                onPress={() => settleRequest(true)}
              />
            </Row>
          </Stack>
        </EnterTransition>
      </Stack>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 360, maxHeight: '85%' },
  content: { gap: 8, paddingTop: 4 },
});
