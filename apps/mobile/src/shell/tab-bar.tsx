import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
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

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof tabRoutes)[number];
  routeKey: string | undefined;
  params: object | undefined;
  isSelected: boolean;
}

/** Memoised, because the bar renders again whenever a screen sets its title. */
const Tab = memo(function Tab({ tab: { name, icon }, routeKey, params, isSelected, navigation }: TabProps) {
  const t = useShellStrings();
  const color = isSelected ? 'brand' : 'textMuted';

  function selectTab() {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name, params);
  }

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={selectTab}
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
});

/** Replaces the default bar, whose fixed height clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <Stack role="navigation" background="background" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <Row role="tablist" style={styles.column}>
        {tabRoutes.map((tab, index) => (
          <Tab
            key={tab.name}
            tab={tab}
            routeKey={state.routes[index]?.key}
            params={state.routes[index]?.params}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
