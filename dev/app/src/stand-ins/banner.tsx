import { Stack } from '@mall/mobile/src/ui/layout';
import { Pressable } from '@mall/mobile/src/ui/pressable';
import { Text } from '@mall/mobile/src/ui/text';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const DURATION_MS = 8000;

interface BannerContent {
  title: string;
  body: string;
  onPress: () => void;
}

const useBanner = create<{ banner: BannerContent | null }>(() => ({ banner: null }));

export function showBanner(banner: BannerContent) {
  useBanner.setState({ banner });
}

export function hideBanner() {
  useBanner.setState({ banner: null });
}

/** Stands in for the system's notification banner. */
export function Banner() {
  const { banner } = useBanner();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(hideBanner, DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  return (
    <Stack paddingX={8} style={[styles.frame, { top: insets.top + 8 }]}>
      <Pressable
        testID="notification-banner"
        background="surface"
        border="outline"
        radius="large"
        paddingX={16}
        paddingY={12}
        onPress={() => {
          hideBanner();
          banner.onPress();
        }}
      >
        <Text variant="caption" bold>
          {banner.title}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {banner.body}
        </Text>
      </Pressable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: '100%', maxWidth: 420, alignSelf: 'center' },
});
