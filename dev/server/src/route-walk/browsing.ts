import { PRODUCT_SORTS } from '@mall/core/search/listing-options';
import { createCoupon } from '../fixtures/coupons.ts';
import type { Walk } from './walk.ts';

async function walkStorefront({ asGuest, asMember, product }: Walk) {
  await asMember('GET /api/home');
  await asGuest('GET /api/mall');
  await asGuest('GET /api/categories');
  await asGuest('GET /api/sellers/{id}', { params: { id: product.sellerId } });
  await asMember('GET /api/products/{id}', { params: product });
  await asMember('GET /api/products/{id}/offer', { params: product });
  await asMember('GET /api/recently-viewed', { query: { ids: product.id } });
}

async function walkSearch({ asMember, product }: Walk) {
  for (const sort of PRODUCT_SORTS) {
    await asMember('GET /api/products', {
      variant: `category by ${sort}`,
      query: { categoryId: product.categoryId, sort },
    });
  }
  await asMember('GET /api/products', { variant: 'on air', query: { onAir: 'true' } });
  await asMember('GET /api/products', { variant: 'fast shipping', query: { fastShip: 'true' } });

  const searches = {
    'whole title': product.title,
    'common word': '청소기',
    'start of a word': '무선',
    'initial consonants': 'ㅊㅅㄱ',
    'no match': '냉장고 노트북',
  };
  for (const [variant, q] of Object.entries(searches)) {
    await asMember('GET /api/products', { variant, query: { q } });
    await asMember('GET /api/products', {
      variant: `${variant}, in a category`,
      query: { q, categoryId: product.categoryId, fastShip: 'true' },
    });
    await asMember('GET /api/search/suggestions', { variant, query: { q } });
  }
}

async function walkSavedProducts({ asMember, product }: Walk) {
  const params = { list: 'wishlist', productId: product.id } as const;
  await asMember('PUT /api/saved-products/{list}/{productId}', { params });
  await asMember('GET /api/saved-products');
  await asMember('GET /api/saved-products/{list}', { params });
  await asMember('DELETE /api/saved-products/{list}/{productId}', { params });
}

async function walkBenefits({ context, asMember, product }: Walk) {
  const coupon = await createCoupon(context, { productScope: [product.id] });
  await asMember('POST /api/coupons/{id}/claim', { params: coupon });
  await asMember('GET /api/coupons/{id}/products', { params: coupon });
  for (const status of ['available', 'used', 'expired']) {
    await asMember('GET /api/coupon-wallet', { variant: status, query: { status } });
  }
  await asMember('GET /api/coupon-wallet/counts');
  await asMember('GET /api/membership');
  await asMember('GET /api/membership/levels');
}

async function walkCart({ asGuest, asMember, line }: Walk) {
  const lineId = line.optionId ?? line.productId;
  await asGuest('POST /api/guest-cart/quote', { body: { lines: [line] } });
  await asMember('POST /api/cart/lines', { body: line });
  await asMember('POST /api/cart/merge', { body: { lines: [line] } });
  await asMember('GET /api/cart');
  await asMember('PATCH /api/cart/lines/{id}', { params: { id: lineId }, body: { qty: 2 } });
  await asMember('POST /api/cart/select', { body: { lineIds: [lineId], isSelected: false } });
  await asMember('POST /api/cart/remove', { body: { lineIds: [lineId] } });
}

export async function walkBrowsing(walk: Walk): Promise<void> {
  await walkStorefront(walk);
  await walkSearch(walk);
  await walkSavedProducts(walk);
  await walkBenefits(walk);
  await walkCart(walk);
}
