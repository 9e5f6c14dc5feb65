import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { TransparentBackdropContext } from '../../../ui/backdrop';
import { Stack } from '../../../ui/layout';
import { palettes } from '../../../ui/theme';
import { COLUMN_WIDTH, COMPACT_VIDEO_HEIGHT_RATIO } from '../../../ui/tokens';

const SCRIM_STOPS = [
  { offset: 0, opacity: 0.7 },
  { offset: 0.08, opacity: 0.55 },
  { offset: 0.24, opacity: 0 },
  { offset: 0.55, opacity: 0 },
  { offset: 1, opacity: 0.75 },
];

/** Darkens the top and bottom of the picture, so that white text reads on any video. */
function Scrim() {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {SCRIM_STOPS.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor="black" stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface PlayerFrameProps {
  title: string;
  video: ReactNode;
  /** Shrinks `video` to the area above the checkout sheet, and hides `children`. */
  isCompact: boolean;
  children: ReactNode;
}

/** Edge-to-edge `video`, with `children` over it inside the safe area and above the keyboard. */
export function PlayerFrame({ title, video, isCompact, children }: PlayerFrameProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const compactBounds = {
    marginTop: insets.top,
    height: frame.height * COMPACT_VIDEO_HEIGHT_RATIO - insets.top,
  };
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View style={styles.background}>
      {isFocused && <StatusBar style="light" />}
      <View role="main" style={styles.column}>
        <View style={[StyleSheet.absoluteFill, isCompact && compactBounds]}>{video}</View>
        {!isCompact && <Scrim />}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={frame.y - insets.bottom}
          style={{ flex: 1, opacity: isCompact ? 0 : 1 }}
        >
          <Stack
            flex
            gap={8}
            onStartShouldSetResponder={() => Keyboard.isVisible()}
            onResponderRelease={() => Keyboard.dismiss()}
            style={{ paddingTop: insets.top + 4, paddingBottom: insets.bottom + 12 }}
          >
            <TransparentBackdropContext value>{children}</TransparentBackdropContext>
          </Stack>
        </KeyboardAvoidingView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: palettes.dark.background },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', overflow: 'hidden' },
});
