import { addDuration, DAY_MS } from '@mall/core/time/durations';
import type { Context } from '@mall/server/platform/context';
import { createBanner } from '../fixtures/banners.ts';
import { findDemoProduct } from './catalog.ts';
import { createPictureSeeder } from './pictures.ts';

/** Each links to the product whose title has `titlePart`, or to that product's category. */
const demoBanners = [
  {
    title: '갓 도정한 햅쌀로\n밥맛부터 바꿔요',
    subtitle: '이천 햅쌀 산지 직송',
    icon: 'cooked-rice',
    linkKind: 'product',
    titlePart: '햅쌀',
  },
  {
    title: '부모님께 드리는\n건강 선물',
    subtitle: '홍삼·유산균 최대 60%',
    icon: 'wrapped-gift',
    linkKind: 'category',
    titlePart: '홍삼스틱',
  },
  {
    title: '요리가 쉬워지는\n주방 살림 모음',
    subtitle: '밥솥부터 프라이팬까지',
    icon: 'rice-cooker',
    linkKind: 'category',
    titlePart: '전기밥솥',
  },
] as const;

export async function seedBanners(context: Context): Promise<void> {
  const seedPicture = createPictureSeeder(context);
  for (const [position, { icon, titlePart, ...columns }] of demoBanners.entries()) {
    const product = await findDemoProduct(context, titlePart);
    await createBanner(context, {
      ...columns,
      position,
      image: await seedPicture(icon, 'transparent'),
      linkId: columns.linkKind === 'product' ? product.id : product.categoryId,
      startsAt: addDuration(context.clock.now(), -30 * DAY_MS),
    });
  }
}
