import { useLinkTo } from '@react-navigation/native';
import { Carousel } from '../../../ui/carousel';
import { Stack } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { GUTTER } from '../../../ui/tokens';
import type { HomeSectionData } from './queries';
import { useHomeStrings } from './strings';

type Banner = HomeSectionData['banners'][number];

const linkPrefixes: Record<Banner['linkKind'], string> = {
  product: '/products/',
  category: '/categories/',
  event: '/events/',
};

function BannerCard({ banner }: { banner: Banner }) {
  const linkTo = useLinkTo();
  return (
    <Pressable
      role="link"
      direction="row"
      gap={12}
      padding={20}
      radius="medium"
      background="brandSoft"
      onPress={() => linkTo(linkPrefixes[banner.linkKind] + banner.linkId)}
      style={{ flexGrow: 1, marginHorizontal: GUTTER }}
    >
      <Stack flex gap={8}>
        <Text variant="title">{banner.title}</Text>
        {banner.subtitle !== '' && (
          <Text variant="caption" bold color="brand">
            {banner.subtitle}
          </Text>
        )}
      </Stack>
      {/* The margin leaves room for the carousel's pager. */}
      <Stack style={{ marginBottom: 24, marginRight: 6 }}>
        <Picture path={banner.image} width={96} fit="contain" />
      </Stack>
    </Pressable>
  );
}

export function BannerCarousel({ banners }: { banners: Banner[] }) {
  const t = useHomeStrings();
  if (banners.length === 0) return null;

  return (
    <Stack paddingY={8}>
      <Carousel
        label={t('banners')}
        items={banners}
        getKey={(banner) => banner.id}
        renderItem={(banner) => <BannerCard banner={banner} />}
      />
    </Stack>
  );
}
