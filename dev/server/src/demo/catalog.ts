import { addDuration, DAY_MS } from '@mall/core/time/durations';
import type { Context } from '@mall/server/platform/context';
import { forEachAsync } from 'es-toolkit';
import { createCategory, createProduct, createSeller } from '../fixtures/catalog.ts';
import { readDemoProducts } from './catalog/read-products.ts';
import { demoSellers } from './catalog/sellers.ts';
import { createPictureSeeder, type PictureSeeder } from './pictures.ts';

const DEMO_NOTICE = '※ 시연을 위해 지어낸 상품과 판매자예요. 실제로 판매하지 않아요.';
// Gives twelve background colours, with distant ones on neighbouring products.
const HUE_STEP_DEGREES = 150;

/** Returns each category's id and its seller's id, by category name. */
async function seedSellersAndCategories(context: Context, seedPicture: PictureSeeder) {
  const idsByCategoryName = new Map<string, { categoryId: string; sellerId: string }>();
  for (const { categories, ...sellerColumns } of demoSellers) {
    const seller = await createSeller(context, sellerColumns);
    for (const { icon, ...categoryColumns } of categories) {
      const image = await seedPicture(icon, 'transparent');
      const category = await createCategory(context, { ...categoryColumns, image });
      idsByCategoryName.set(category.name, { categoryId: category.id, sellerId: seller.id });
    }
  }
  return idsByCategoryName;
}

export async function seedCatalog(context: Context): Promise<void> {
  const seedPicture = createPictureSeeder(context);
  const idsByCategoryName = await seedSellersAndCategories(context, seedPicture);
  const parcelImage = await seedPicture('package', 'studio', 165);

  await forEachAsync(
    await readDemoProducts(),
    async ({ category, icon, description, ...columns }, index) => {
      const hue = (250 + index * HUE_STEP_DEGREES) % 360;
      const images = [await seedPicture(icon, 'studio', hue), await seedPicture(icon, 'closeUp', hue)];
      const isFast = columns.shippingType === 'fast';
      await createProduct(context, {
        ...columns,
        ...idsByCategoryName.get(category),
        code: `DEMO-${String(index + 1).padStart(3, '0')}`,
        description: `${description}\n\n${DEMO_NOTICE}`,
        images: isFast ? [...images, parcelImage] : images,
        leadDays: isFast ? 2 : 3 + (index % 3),
        createdAt: addDuration(context.clock.now(), -((index * 7) % 60) * DAY_MS),
      });
    },
    { concurrency: 8 },
  );
}

/** The demo products that have stock to spare, in catalogue order, for later seed steps. */
export function listDemoProducts({ db }: Context) {
  return db
    .selectFrom('products')
    .innerJoin('categories', 'categories.id', 'products.categoryId')
    .selectAll('products')
    .select('categories.name as categoryName')
    .where('code', 'like', 'DEMO-%')
    .where('status', '=', 'onSale')
    .where('products.id', 'in', db.selectFrom('stockLevels').select('productId').where('stock', '>=', 10))
    .orderBy('code')
    .execute();
}

/** The first of `listDemoProducts` whose title contains `titlePart`, such as 무선청소기. */
export async function findDemoProduct(context: Context, titlePart: string) {
  const product = (await listDemoProducts(context)).find(({ title }) => title.includes(titlePart));
  if (!product) throw new Error(`No demo product in stock has "${titlePart}" in its title`);
  return product;
}
