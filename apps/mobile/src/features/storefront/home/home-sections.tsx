import { memo } from 'react';
import { Divider } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { HomeBroadcasts } from '../../broadcasts/home-broadcasts';
import { CategoryShortcuts } from '../../catalog/category-shortcuts';
import { HomeLiveStrip } from '../../live/home-live-strip';
import { FirstRunNotice } from '../../permissions/first-run-notice';
import { BannerCarousel } from './banner-carousel';
import type { HomeSectionData } from './queries';
import { useHomeStrings } from './strings';

interface HomeSectionsProps {
  sections: HomeSectionData;
  refetch: () => unknown;
}

/** Everything above the grid of deals. Memoised, because Home renders twice for each page of the grid. */
export const HomeSections = memo(function HomeSections({ sections, refetch }: HomeSectionsProps) {
  const t = useHomeStrings();
  return (
    <>
      <FirstRunNotice />
      <HomeBroadcasts schedule={sections.schedule} refetch={refetch}>
        <BannerCarousel banners={sections.banners} />
        <HomeLiveStrip streams={sections.liveStreams} />
        <Section bleed>
          <CategoryShortcuts categories={sections.categories} />
        </Section>
        <Divider band />
        <Section title={t('deals')} description={t('dealsDescription')} />
      </HomeBroadcasts>
    </>
  );
});
