import { ErrorBoundary } from '@mall/mobile/src/shell/error-boundary';
import { createLazyComponent } from '@mall/mobile/src/ui/create-lazy-component';
import { Icon } from '@mall/mobile/src/ui/icon';
import { Pressable } from '@mall/mobile/src/ui/pressable';
import { GUTTER, TOUCH_TARGET } from '@mall/mobile/src/ui/tokens';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevDevice } from '../stand-ins/dev-device';
import { useDevStrings } from '../strings';
import { useNewMessageBanner } from './outbox';

const DevPanel = createLazyComponent(() => import('./dev-panel'));

function VisibleHandle({ onHide }: { onHide: () => void }) {
  const t = useDevStrings();
  const [isOpen, setIsOpen] = useState(false);
  useNewMessageBanner();

  return (
    <>
      <Pressable
        aria-label={t('title')}
        background="scrim"
        align="center"
        justify="center"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={Wrench} size={12} color="onScrim" />
      </Pressable>
      {isOpen && (
        <ErrorBoundary source="DevPanel">
          <DevPanel onClose={() => setIsOpen(false)} onHide={onHide} />
        </ErrorBoundary>
      )}
    </>
  );
}

export function DevPanelHandle() {
  const isHiddenByPreset = useDevDevice((device) => device.isPanelHidden);
  const [isHiddenUntilReload, setIsHiddenUntilReload] = useState(false);
  if (isHiddenByPreset || isHiddenUntilReload) return null;
  return <VisibleHandle onHide={() => setIsHiddenUntilReload(true)} />;
}

const styles = StyleSheet.create({
  // As narrow as the gutter, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: GUTTER,
    height: TOUCH_TARGET,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
});
