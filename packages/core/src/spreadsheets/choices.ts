import { carrierNames } from '../orders/carriers.ts';
import type { ColumnName, Labels } from './columns.ts';

export const shippingTypeLabels = {
  fast: { ko: '빠른배송', en: 'Fast', aliases: ['빠른', 'Fast ship'] },
  standard: { ko: '일반배송', en: 'Standard', aliases: ['일반'] },
};

export const productStatusLabels = {
  draft: { ko: '임시저장', en: 'Draft', aliases: ['작성중', '판매대기'] },
  onSale: { ko: '판매중', en: 'On sale' },
  soldOut: { ko: '품절', en: 'Sold out' },
  hidden: { ko: '숨김', en: 'Hidden', aliases: ['판매중지'] },
};

export const carrierLabels = {
  cj: { ...carrierNames.cj, aliases: ['대한통운', 'CJ택배', '씨제이대한통운'] },
  hanjin: { ...carrierNames.hanjin, aliases: ['한진'] },
  lotte: { ...carrierNames.lotte, aliases: ['롯데', '롯데글로벌로지스'] },
  koreaPost: { ...carrierNames.koreaPost, aliases: ['우체국', '우체국소포', 'ePost'] },
  logen: { ...carrierNames.logen, aliases: ['로젠'] },
  kyungdong: { ...carrierNames.kyungdong, aliases: ['경동'] },
};

export const choiceLabelsByColumn: Partial<Record<ColumnName, Record<string, Labels>>> = {
  shippingType: shippingTypeLabels,
  status: productStatusLabels,
  carrier: carrierLabels,
};
