import { useNavigationState } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '../../platform/i18n';
import type { ScreenProps } from '../../platform/navigation';
import { useSession } from '../../platform/session';
import { createLazyComponent } from '../../ui/create-lazy-component';
import { EmptyState } from '../../ui/empty-state';
import { confirmDiscard } from '../../ui/form/use-unsaved-changes-guard';
import { Divider, Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SkeletonList } from '../../ui/skeleton';
import { ConsoleMenu } from './console-menu';
import { ConsolePage } from './console-page';
import { ConsoleSidebar } from './console-sidebar';
import { sectionGroups, type ConsoleSection } from './section';
import { useConsoleStrings } from './strings';
import { ConsoleContext, type ConsoleState } from './use-console';
import { useConsoleLocation } from './use-console-location';

const WIDE_MIN_WINDOW_WIDTH = 1024;

type LazySection = ConsoleSection & { Content: ComponentType };

function SectionSkeleton() {
  return (
    <ConsolePage padded={false}>
      <SkeletonList />
    </ConsolePage>
  );
}

function ConsoleScreen({
  sections,
  route,
  navigation,
}: ScreenProps<'Console'> & { sections: LazySection[] }) {
  const t = useConsoleStrings();
  const language = useLanguage();
  const { user } = useSession();
  const isWide = useWindowDimensions().width >= WIDE_MIN_WINDOW_WIDTH;
  const { sectionName, isBlocked, ...location } = useConsoleLocation({ route, navigation });
  const allowedSections = sections.filter(({ roles }) => roles.some((role) => role === user?.role));
  const section = sectionName ? allowedSections.find(({ name }) => name === sectionName) : allowedSections[0];
  const isUnderAnotherSection = useNavigationState(
    ({ routes }) => routes[routes.findIndex(({ key }) => key === route.key) + 1]?.name === 'Console',
  );

  // Each section is a screen of its own, so that Back steps through them.
  async function openSection(name: string, { id, search }: { id?: string; search?: string } = {}) {
    const params = { section: name, id, search };
    if (isWide && name === section?.name) navigation.setParams(params);
    else if (!isWide || !isBlocked || (await confirmDiscard())) navigation.push('Console', params);
  }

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
    openSection: (name, params) => void openSection(name, params),
    openRecord: (id) => {
      if (isWide || location.recordId !== undefined) navigation.setParams({ section: section?.name, id });
      else navigation.push('Console', { section: section?.name, id });
    },
    closeRecord,
  };

  // A day's work leaves many sections in the history, and none of them may keep polling or listening.
  if (isWide && isUnderAnotherSection) return null;

  if (!isWide && !sectionName) {
    return (
      <Screen title={t('title')}>
        <ConsoleMenu sections={allowedSections} onSelect={state.openSection} />
      </Screen>
    );
  }

  const content = (
    <ConsoleContext value={state}>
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
    </ConsoleContext>
  );

  // Both layouts share one tree, so resizing or rotating keeps what was typed.
  return (
    <Screen wide hideHeader scroll={false} title={state.sectionTitle}>
      <Row flex align="stretch">
        {isWide && (
          <ConsoleSidebar>
            <ConsoleMenu
              isSidebar
              sections={allowedSections}
              selectedName={section?.name}
              onSelect={state.openSection}
            />
          </ConsoleSidebar>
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
    .map((section) => ({ ...section, Content: createLazyComponent(section.load, <SectionSkeleton />) }));

  return function ConsoleRoute(props: ScreenProps<'Console'>) {
    return <ConsoleScreen {...props} sections={lazySections} />;
  };
}
