import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { getErrorMessage } from '../platform/api';
import type { Action } from './button';
import { EnterTransition } from './enter-transition';
import { Icon } from './icon';
import { Row } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import { COLUMN_WIDTH, GUTTER, HEADER_HEIGHT, TOUCH_TARGET } from './tokens';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

interface ToastOptions {
  action?: Action;
  isError?: boolean;
}

const useToastStore = create<{ toast: (ToastOptions & { message: string }) | null }>(() => ({ toast: null }));

export function showToast(message: string, options?: ToastOptions): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the translated message of a failed request. Fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { isError: true });
}

function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Sits under the header, where neither the keyboard nor a bottom bar competes with it. */
export function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(
      hideToast,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action, isError } = toast;
  return (
    <EnterTransition
      key={message}
      offsetY={-16}
      style={[styles.frame, styles.passThrough, { top: insets.top + HEADER_HEIGHT }]}
    >
      <Row background="text" radius="large" paddingX={16} gap={12} style={[styles.toast, styles.passThrough]}>
        <Row shrink role="alert" gap={8} paddingY={12} style={styles.message}>
          <Icon icon={isError ? CircleAlert : CircleCheck} size={20} color="background" />
          <Text color="background">{message}</Text>
        </Row>
        {action && (
          <Pressable
            justify="center"
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text bold underline color="background">
              {action.label}
            </Text>
          </Pressable>
        )}
      </Row>
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  passThrough: { pointerEvents: 'box-none' },
  toast: { flexShrink: 1, maxWidth: COLUMN_WIDTH },
  message: { pointerEvents: 'none' },
  action: { minHeight: TOUCH_TARGET, maxWidth: 140 },
});
