import { useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { Category } from './queries';
import { useCategoryName } from './use-category-name';

const MIN_FIVE_COLUMN_WIDTH = 360;

/** A grid of links to the category pages. It has its own gutters, so place it edge to edge. */
export function CategoryShortcuts({ categories }: { categories: Category[] }) {
  const navigation = useAppNavigation();
  const getCategoryName = useCategoryName();
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useTheme();
  const columnCount = width >= MIN_FIVE_COLUMN_WIDTH * fontScale * textScale ? 5 : 3;

  return (
    <Row wrap align="flex-start" paddingX={8} style={{ rowGap: 16 }}>
      {categories.map((category) => (
        <Pressable
          key={category.id}
          role="link"
          align="center"
          gap={6}
          onPress={() => navigation.navigate('Category', { categoryId: category.id })}
          style={{ width: `${100 / columnCount}%` }}
        >
          <Stack background="surface" radius="large" padding={12}>
            <Picture path={category.image} width={34} fit="contain" radius="small" />
          </Stack>
          <Text variant="small" align="center" style={{ maxWidth: '100%' }}>
            {getCategoryName(category)}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}
