import type { ApiResponse } from '../../../platform/api';

export type StaffProduct = ApiResponse<'/api/staff/products/{id}'>;

const DEFAULT_LEAD_DAYS = 2;

export const emptyOption = { id: null, label: '', extraPrice: 0, openingStock: 0 };

export function toProductValues(product: StaffProduct | undefined) {
  return {
    title: product?.title ?? '',
    code: product?.code ?? '',
    status: product?.status ?? 'draft',
    categoryId: product?.categoryId ?? null,
    sellerId: product?.sellerId ?? null,
    images: product?.images ?? [],
    listPrice: product?.listPrice ?? null,
    salePrice: product?.salePrice ?? null,
    shippingType: product?.shippingType ?? 'standard',
    leadDays: product?.leadDays ?? DEFAULT_LEAD_DAYS,
    perMemberLimit: product?.perMemberLimit ?? null,
    description: product?.description ?? '',
    options:
      product?.options.map(({ id, label, extraPrice }) => ({ ...emptyOption, id, label, extraPrice })) ?? [],
    openingStock: 0,
  };
}

export type ProductValues = ReturnType<typeof toProductValues>;
