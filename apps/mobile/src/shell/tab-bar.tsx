import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/icon';
import { Divider, Row, Stack } from '../ui/layout';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { COLUMN_WIDTH } from '../ui/tokens';
import { tabRoutes } from './routes';
import { useShellStrings } from './strings';

/** Five labels share the width, so they follow the system's font scale only this far. */
const MAX_LABEL_SCALE = 1.2;

/** Replaces the default bar, whose fixed height clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useShellStrings();

  function selectTab(name: string, index: number) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name, state.routes[index]?.params);
  }

  return (
    <Stack role="navigation" background="background" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <Row role="tablist" style={styles.column}>
        {tabRoutes.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'textMuted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(name, index)}
              flex
              align="center"
              gap={2}
              paddingY={6}
            >
              <Icon icon={icon} color={color} strokeWidth={isSelected ? 2.2 : undefined} />
              <Text
                variant="small"
                color={color}
                bold={isSelected}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
