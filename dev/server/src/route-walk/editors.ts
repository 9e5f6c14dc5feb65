import path from 'node:path';
import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { createJpeg } from '../fixtures/photos.ts';
import { buildUploadForm } from '../fixtures/spreadsheets.ts';
import type { RequestBody } from './caller.ts';
import { REASON_BODY, type Walk } from './walk.ts';

type EditorName =
  | 'banners'
  | 'card-benefits'
  | 'categories'
  | 'chat/saved-replies'
  | 'coupons'
  | 'events'
  | 'holidays'
  | 'products'
  | 'sellers';

async function walkEditor(
  { asStaff }: Walk,
  name: EditorName,
  input: RequestBody<`POST /api/staff/${EditorName}`>,
) {
  const record = await asStaff(`POST /api/staff/${name}`, { body: input });
  await asStaff(`GET /api/staff/${name}`);
  await asStaff(`GET /api/staff/${name}/{id}`, { params: record });
  await asStaff(`PUT /api/staff/${name}/{id}`, {
    params: record,
    body: { ...input, version: record.version },
  });
  await asStaff(`DELETE /api/staff/${name}/{id}`, { params: record });
}

async function walkCatalogEditors(walk: Walk, picturePath: string) {
  const { product, asStaff } = walk;
  await walkEditor(walk, 'categories', {
    name: '새 분류',
    englishName: 'New category',
    image: null,
    position: 0,
  });
  await walkEditor(walk, 'sellers', {
    name: '새 판매자',
    representative: '박대표',
    businessNumber: '000-00-00000',
    mailOrderNumber: '2027-서울중구-0000',
    address: '서울 중구 예시로 1',
    phone: '0200000000',
    email: 'seller@example.com',
  });
  await walkEditor(walk, 'products', {
    code: 'NEW-PRODUCT',
    title: '새 상품',
    description: '',
    images: [picturePath],
    listPrice: 50_000,
    salePrice: 40_000,
    categoryId: product.categoryId,
    sellerId: product.sellerId,
    shippingType: 'fast',
    leadDays: 1,
    status: 'onSale',
    perMemberLimit: null,
    options: [{ label: '기본', extraPrice: 0, openingStock: 10 }],
  });

  await asStaff('GET /api/staff/products/{id}/preview', { params: product });
  await asStaff('POST /api/staff/products/{id}/stock-adjustments', {
    params: product,
    body: { ...REASON_BODY, skuId: product.optionId ?? product.id, delta: 20 },
  });
  await asStaff('GET /api/staff/products/{id}/stock-adjustments', { params: product });
}

async function walkPromotionEditors(walk: Walk, picturePath: string) {
  const { context, product } = walk;
  const now = context.clock.now().toISOString();
  const tomorrow = addDuration(context.clock.now(), DAY_MS).toISOString();
  await walkEditor(walk, 'banners', {
    title: '오늘의 특가',
    subtitle: '',
    image: picturePath,
    linkKind: 'product',
    linkId: product.id,
    startsAt: now,
    endsAt: null,
    position: 0,
  });
  await walkEditor(walk, 'card-benefits', {
    paymentMethod: 'card',
    discountPercent: 5,
    maxDiscount: 3000,
    minOrder: 0,
    validTo: tomorrow,
  });
  await walkEditor(walk, 'coupons', {
    name: '새 쿠폰',
    source: 'product',
    appliesTo: 'line',
    kind: 'amount',
    value: 1000,
    maxDiscount: null,
    minOrder: 0,
    productScope: [product.id],
    levelRequired: null,
    validFrom: now,
    validTo: tomorrow,
    broadcastId: null,
    validDays: null,
    perUserLimit: 1,
    totalLimit: 100,
  });
  await walkEditor(walk, 'events', {
    type: 'event',
    title: '새 이벤트',
    description: '추첨으로 선물을 드려요.',
    levelRequired: null,
    capacity: 10,
    opensAt: now,
    applyUntil: tomorrow,
    productId: null,
    couponId: null,
    couponTiming: 'selection',
  });
}

export async function walkEditors(walk: Walk): Promise<void> {
  const { context, asGuest, asStaff } = walk;
  const picture = await asStaff('POST /api/staff/pictures', { body: buildUploadForm(await createJpeg()) });
  await asGuest('GET /api/pictures/{id}', { params: { id: path.basename(picture.path) } });
  await walkCatalogEditors(walk, picture.path);
  await walkPromotionEditors(walk, picture.path);

  await walkEditor(walk, 'chat/saved-replies', { title: '인사', text: '안녕하세요.' });
  await walkEditor(walk, 'holidays', {
    day: `${context.clock.now().getUTCFullYear()}-11-11`,
    name: '창립 기념일',
  });
  await asStaff('GET /api/staff/holiday-coverage');

  const params = { kind: 'terms' } as const;
  const { version } = await asGuest('GET /api/policies/{kind}', { params });
  await asStaff('PUT /api/staff/policies/{kind}', {
    params,
    body: { version, koreanText: `약관 ${version}`, englishText: `Terms ${version}` },
  });
}
