import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { SkeletonList } from '../../ui/skeleton';
import { CategoryShortcuts } from '../catalog/category-shortcuts';
import { useCategories } from '../catalog/queries';
import { RecentSearches } from './recent-searches';
import { useSearchStrings } from './strings';

/** What the Search tab shows while its field is empty. */
export function SearchStart({ onSearch }: { onSearch: (query: string) => void }) {
  const t = useSearchStrings();
  const categoriesQuery = useCategories();

  return (
    <>
      <RecentSearches onSearch={onSearch} />
      <Section title={t('categories')} bleed>
        <QueryView query={categoriesQuery} skeleton={<SkeletonList rows={2} columns={5} />}>
          {(categories) => <CategoryShortcuts categories={categories} />}
        </QueryView>
      </Section>
    </>
  );
}
