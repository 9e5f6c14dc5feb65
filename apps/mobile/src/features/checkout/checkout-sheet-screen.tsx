import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../platform/navigation';
import { Backdrop, TransparentBackdropContext } from '../../ui/backdrop';
import { EnterTransition } from '../../ui/enter-transition';
import { IconButton } from '../../ui/icon-button';
import { useUiStrings } from '../../ui/strings';
import { COLUMN_WIDTH, COMPACT_VIDEO_HEIGHT_RATIO, radii } from '../../ui/tokens';
import { useGoBack } from '../../ui/use-go-back';
import { CheckoutForm } from './checkout-form';

/** Drawn in the route, not in a `Sheet`: iOS could not present a gateway's own sheet beside a Modal. */
export default function CheckoutSheetScreen({ route }: ScreenProps<'CheckoutSheet'>) {
  const tUi = useUiStrings();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const height = frame.height * (1 - COMPACT_VIDEO_HEIGHT_RATIO);
  return (
    // The form avoids the keyboard as if it began at the top of the screen, so the whole sheet has to move up.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y - insets.bottom}
      onAccessibilityEscape={goBack}
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top }}
    >
      <TransparentBackdropContext value>
        <Backdrop onPress={goBack} />
      </TransparentBackdropContext>
      <EnterTransition offsetY={320} style={[styles.panel, { height }]}>
        <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
          <CheckoutForm
            params={route.params}
            hideBack
            actions={<IconButton icon={X} color="textMuted" label={tUi('close')} onPress={goBack} />}
          />
        </SafeAreaInsetsContext>
      </EnterTransition>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
});
