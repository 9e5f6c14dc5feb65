import type { ReactNode } from 'react';
import { CommonActions } from '@react-navigation/native';
import { useLanguage } from '../../platform/i18n';
import { useAppNavigation } from '../../platform/navigation';
import { Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { menuGroups } from './menu';
import { useMyStrings } from './strings';

/** The rows of `name` in the menu, followed by `children`. */
export function MenuGroup({ name, children }: { name: keyof typeof menuGroups; children?: ReactNode }) {
  const t = useMyStrings();
  const language = useLanguage();
  const navigation = useAppNavigation();

  return (
    <Stack>
      <Divider />
      <Text variant="caption" bold color="textMuted" heading={2} style={{ marginTop: 20, marginBottom: 4 }}>
        {t(`groups.${name}`)}
      </Text>
      {menuGroups[name].map((row) => (
        <ListRow
          key={row.route}
          icon={row.icon}
          title={row[language]}
          opensView
          onPress={() => navigation.dispatch(CommonActions.navigate(row.route))}
        />
      ))}
      {children}
    </Stack>
  );
}
