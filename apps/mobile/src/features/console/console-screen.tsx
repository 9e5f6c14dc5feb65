import SearchX from 'lucide-react-native/icons/search-x';
import { lazy, Suspense, type ComponentType } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useLanguage } from '../../platform/i18n';
import type { ScreenProps } from '../../platform/navigation';
import { useSession } from '../../platform/session';
import { EmptyState } from '../../ui/empty-state';
import { Divider, Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SkeletonList } from '../../ui/skeleton';
import { ConsoleMenu } from './console-menu';
import { ConsolePage } from './console-page';
import { sectionGroups, type ConsoleSection } from './section';
import { useConsoleStrings } from './strings';
import { ConsoleContext, type ConsoleState } from './use-console';
import { useConsoleLocation } from './use-console-location';

const WIDE_MIN_WINDOW_WIDTH = 1024;
const MENU_WIDTH = 240;

type LazySection = ConsoleSection & { Content: ComponentType };

function ConsoleScreen({
  sections,
  route,
  navigation,
}: ScreenProps<'Console'> & { sections: LazySection[] }) {
  const t = useConsoleStrings();
  const language = useLanguage();
  const { user } = useSession();
  const isWide = useWindowDimensions().width >= WIDE_MIN_WINDOW_WIDTH;
  const { sectionName, ...location } = useConsoleLocation({ route, navigation });
  const allowedSections = sections.filter(({ roles }) => roles.some((role) => role === user?.role));
  const section = sectionName ? allowedSections.find(({ name }) => name === sectionName) : allowedSections[0];

  function closeRecord() {
    const previousParams = navigation.getState().routes.at(-2)?.params;
    const isAboveList =
      !isWide && previousParams && 'section' in previousParams && previousParams.section === sectionName;
    if (isAboveList) navigation.goBack();
    else navigation.setParams({ id: undefined });
  }

  const state: ConsoleState = {
    ...location,
    sections,
    sectionTitle: section?.title[language] ?? t('title'),
    isWide,
    openSection: (name, { id, search } = {}) => {
      if (isWide) navigation.setParams({ section: name, id, search });
      else navigation.push('Console', { section: name, id, search });
    },
    openRecord: (id) => {
      if (isWide || location.recordId !== undefined) navigation.setParams({ section: section?.name, id });
      else navigation.push('Console', { section: section?.name, id });
    },
    closeRecord,
  };

  if (!isWide && !sectionName) {
    return (
      <Screen title={t('title')}>
        <ConsoleMenu sections={allowedSections} onSelect={state.openSection} />
      </Screen>
    );
  }

  const content = (
    <ConsoleContext value={state}>
      <Suspense
        fallback={
          <ConsolePage padded={false}>
            <SkeletonList />
          </ConsolePage>
        }
      >
        {section ? (
          <section.Content key={location.initialSearch} />
        ) : (
          <ConsolePage>
            <EmptyState
              icon={SearchX}
              title={t('unknownSection')}
              action={{ label: t('openMenu'), onPress: () => navigation.replace('Console') }}
            />
          </ConsolePage>
        )}
      </Suspense>
    </ConsoleContext>
  );

  // Both layouts share one tree, so resizing or rotating keeps what was typed.
  return (
    <Screen wide hideHeader scroll={false} title={state.sectionTitle}>
      <Row flex align="stretch">
        {isWide && (
          <ScrollView style={{ width: MENU_WIDTH, flexGrow: 0, flexShrink: 0 }}>
            <ConsoleMenu
              isSidebar
              sections={allowedSections}
              selectedName={section?.name}
              onSelect={state.openSection}
            />
          </ScrollView>
        )}
        {isWide && <Divider vertical />}
        <Stack flex>{content}</Stack>
      </Row>
    </Screen>
  );
}

export function createConsoleScreen(sections: ConsoleSection[]) {
  const lazySections = sectionGroups
    .flatMap((group) => sections.filter((section) => section.group === group))
    .map((section) => ({ ...section, Content: lazy(section.load) }));

  return function ConsoleRoute(props: ScreenProps<'Console'>) {
    return <ConsoleScreen {...props} sections={lazySections} />;
  };
}
