import { z } from 'zod';
import { carrierSchema, trackingSchema } from '../contract/orders.ts';
import { formatOrderNumber } from '../orders/order-number.ts';
import { createChoiceCell, identifierCell, wholeNumberCell } from './cells.ts';
import { carrierLabels } from './choices.ts';
import type { ImportLayout, NumberedRow } from './layout.ts';

const orderNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Pd}]/gu, ''))
  .regex(/^\d{16}$/)
  .transform(formatOrderNumber);

const rowSchema = z.object({
  orderNumber: identifierCell.pipe(orderNumberSchema),
  shipmentNumber: wholeNumberCell.pipe(z.int().min(1)).optional(),
  carrier: createChoiceCell(carrierSchema.options, carrierLabels),
  trackingNumber: identifierCell.pipe(trackingSchema.shape.trackingNumber),
});
export type TrackingRow = NumberedRow<z.infer<typeof rowSchema>>;

export const trackingLayout: ImportLayout = {
  templateColumns: rowSchema.keyof().options,
  requiredColumns: ['orderNumber', 'carrier', 'trackingNumber'],
  groupColumn: 'orderNumber',
  // A seller returns the exported file with numbers for only those parcels that have left.
  prepareCells: (cells) => (cells.trackingNumber === undefined ? undefined : cells),
  rowSchema,
};
