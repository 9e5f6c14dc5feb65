import type { ImportKind } from '../contract/spreadsheets.ts';
import { depositLayout } from './deposit-layout.ts';
import type { ImportLayout } from './layout.ts';
import { productLayout } from './product-layout.ts';
import { trackingLayout } from './tracking-layout.ts';

export const importLayouts: Record<ImportKind, ImportLayout> = {
  products: productLayout,
  trackingNumbers: trackingLayout,
  deposits: depositLayout,
};
