import { Divider } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { HomeBroadcasts } from '../../broadcasts/home-broadcasts';
import { CategoryShortcuts } from '../../catalog/category-shortcuts';
import { HomeLiveStrip } from '../../live/home-live-strip';
import { FirstRunNotice } from '../../permissions/first-run-notice';
import { BannerCarousel } from './banner-carousel';
import type { HomeSectionData } from './queries';
import { useHomeStrings } from './strings';

/** Everything above the grid of deals. */
export function HomeSections({ sections, refetch }: { sections: HomeSectionData; refetch: () => unknown }) {
  const t = useHomeStrings();
  return (
    <>
      <FirstRunNotice />
      <HomeBroadcasts schedule={sections.schedule} refetch={refetch} />
      <BannerCarousel banners={sections.banners} />
      <HomeLiveStrip streams={sections.liveStreams} />
      <Section bleed>
        <CategoryShortcuts categories={sections.categories} />
      </Section>
      <Divider band />
      <Section title={t('deals')} description={t('dealsDescription')} />
    </>
  );
}
