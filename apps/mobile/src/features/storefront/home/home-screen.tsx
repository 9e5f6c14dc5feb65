import Store from 'lucide-react-native/icons/store';
import { EmptyState } from '../../../ui/empty-state';
import { Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Skeleton, SkeletonList } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { CartButton } from '../../cart/cart-button';
import { InboxButton } from '../../notifications/inbox-button';
import { ProductGrid } from '../../offers/product-grid';
import { SearchButton } from '../../search/search-button';
import { HomeSections } from './home-sections';
import { useHome } from './queries';
import { useHomeStrings } from './strings';

function HomeSkeleton() {
  return (
    <Stack>
      <Skeleton aspectRatio={16 / 9} />
      <SkeletonList rows={2} columns={2} />
    </Stack>
  );
}

/** Separate from the screen, so that loading a page does not render the header again. */
function HomeContent() {
  const t = useHomeStrings();
  const homeQuery = useHome();
  const sections = homeQuery.data?.pages[0]?.sections;

  return (
    <ProductGrid
      query={homeQuery}
      header={sections && <HomeSections sections={sections} refetch={homeQuery.refetch} />}
      skeleton={<HomeSkeleton />}
      empty={
        <EmptyState
          icon={Store}
          title={t('empty')}
          action={{ label: t('refresh'), onPress: homeQuery.refetch }}
        />
      }
    />
  );
}

export default function HomeScreen() {
  const t = useHomeStrings();
  return (
    <Screen
      title={t('mallName')}
      scroll={false}
      headerContent={
        <Text variant="display" color="brand" heading={1} numberOfLines={1} maxFontSizeMultiplier={1}>
          {t('mallName')}
        </Text>
      }
      actions={
        <>
          <SearchButton />
          <InboxButton />
          <CartButton />
        </>
      }
    >
      <HomeContent />
    </Screen>
  );
}
