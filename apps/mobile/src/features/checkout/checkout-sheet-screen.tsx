import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../platform/navigation';
import { Backdrop } from '../../ui/backdrop';
import { EnterTransition } from '../../ui/enter-transition';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/layout';
import { useUiStrings } from '../../ui/strings';
import { COLUMN_WIDTH, radii } from '../../ui/tokens';
import { useGoBack } from '../../ui/use-go-back';
import { CheckoutForm } from './checkout-form';

/** Drawn in the route, not in a `Sheet`: iOS could not present a gateway's own sheet beside a Modal. */
export default function CheckoutSheetScreen({ route }: ScreenProps<'CheckoutSheet'>) {
  const tUi = useUiStrings();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  return (
    <Stack flex justify="flex-end" onAccessibilityEscape={goBack}>
      <Backdrop onPress={goBack} />
      <EnterTransition offsetY={320} style={styles.panel}>
        <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
          <CheckoutForm
            params={route.params}
            hideBack
            actions={<IconButton icon={X} color="textMuted" label={tUi('close')} onPress={goBack} />}
          />
        </SafeAreaInsetsContext>
      </EnterTransition>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: '78%',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
});
