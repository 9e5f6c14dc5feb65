import Store from 'lucide-react-native/icons/store';
import { useLanguage } from '../../platform/i18n';
import { openTab } from '../../platform/navigation';
import { CountBadge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { HEADER_HEIGHT, TOUCH_TARGET } from '../../ui/tokens';
import { sectionGroups, type ConsoleSection } from './section';
import { useConsoleStrings } from './strings';
import { useQueueCounts } from './use-queue-counts';

const SIDEBAR_ITEM_HEIGHT = 44;

interface ConsoleMenuProps {
  sections: ConsoleSection[];
  selectedName?: string;
  isSidebar?: boolean;
  onSelect: (name: string) => void;
}

export function ConsoleMenu({ sections, selectedName, isSidebar, onSelect }: ConsoleMenuProps) {
  const t = useConsoleStrings();
  const language = useLanguage();
  const queueCounts = useQueueCounts();
  const groups = sectionGroups.filter((group) => sections.some((section) => section.group === group));

  function renderItem({ name, icon, title, queue }: ConsoleSection) {
    const isSelected = name === selectedName;
    return (
      <Pressable
        key={name}
        aria-current={isSelected ? 'page' : undefined}
        onPress={() => onSelect(name)}
        direction="row"
        gap={12}
        paddingX={8}
        radius="medium"
        background={isSelected ? 'brandSoft' : undefined}
        style={{ minHeight: isSidebar ? SIDEBAR_ITEM_HEIGHT : TOUCH_TARGET }}
      >
        <Icon icon={icon} size={20} color={isSelected ? 'brand' : 'textMuted'} />
        <Text flex bold={isSelected} color={isSelected ? 'brand' : 'text'}>
          {title[language]}
        </Text>
        {queue !== undefined && <CountBadge count={queueCounts[queue] ?? 0} />}
      </Pressable>
    );
  }

  return (
    <Stack role="navigation" aria-label={t('title')} paddingX={8} style={{ paddingBottom: 16 }}>
      {isSidebar && (
        <Row style={{ minHeight: HEADER_HEIGHT, paddingLeft: 8 }}>
          <Text flex variant="subtitle" color="brand">
            {t('title')}
          </Text>
          <IconButton
            icon={Store}
            size={20}
            color="textMuted"
            label={t('openMall')}
            onPress={() => openTab('Home')}
          />
        </Row>
      )}
      {groups.map((group) => (
        <Stack key={group} paddingY={6}>
          <Text variant="small" bold color="textMuted" style={{ paddingHorizontal: 8, paddingVertical: 4 }}>
            {t(`groups.${group}`)}
          </Text>
          {sections.filter((section) => section.group === group).map(renderItem)}
        </Stack>
      ))}
    </Stack>
  );
}
