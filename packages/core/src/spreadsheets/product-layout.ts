import { z } from 'zod';
import { productInputSchema } from '../contract/catalog-staff.ts';
import { createChoiceCell, identifierCell, wholeNumberCell } from './cells.ts';
import { productStatusLabels, shippingTypeLabels } from './choices.ts';
import type { ImportLayout, NumberedRow } from './layout.ts';

const productRules = productInputSchema.shape;
const optionRules = productRules.options.element.shape;

/** A line break typed into a cell is not part of a name. */
const nameCell = z.string().overwrite((text) => text.replace(/\s+/g, ' '));

/** Only the code is always required, since a blank cell leaves an existing product's value as it is. */
const rowSchema = z.object({
  code: identifierCell.pipe(productRules.code),
  title: nameCell.pipe(productRules.title).optional(),
  category: nameCell.max(100).optional(),
  seller: nameCell.max(100).optional(),
  listPrice: wholeNumberCell.pipe(productRules.listPrice).optional(),
  salePrice: wholeNumberCell.pipe(productRules.salePrice).optional(),
  shippingType: createChoiceCell(productRules.shippingType.options, shippingTypeLabels).optional(),
  leadDays: wholeNumberCell.pipe(productRules.leadDays).optional(),
  status: createChoiceCell(productRules.status.options, productStatusLabels).optional(),
  perMemberLimit: wholeNumberCell.pipe(productRules.perMemberLimit.unwrap()).optional(),
  option: nameCell.pipe(optionRules.label).optional(),
  extraPrice: wholeNumberCell.pipe(optionRules.extraPrice).optional(),
  stock: wholeNumberCell.pipe(productRules.openingStock.unwrap()).optional(),
  description: productRules.description.optional(),
});
export type ProductRow = NumberedRow<z.infer<typeof rowSchema>>;

export const productLayout: ImportLayout = {
  templateColumns: rowSchema.keyof().options,
  requiredColumns: ['code'],
  groupColumn: 'code',
  rowSchema,
};
