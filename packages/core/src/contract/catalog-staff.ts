import { z } from 'zod';
import { normalizePhoneNumber } from '../accounts/contact-details.ts';
import { categorySchema, sellerDetailsSchema } from './catalog.ts';
import { positionSchema, staffListQuerySchema, versionedRecordSchema } from './console.ts';
import { emailSchema, personNameSchema } from './contact-details.ts';
import { createTextSchema, idSchema, instantSchema, shippingTypeSchema, wonSchema } from './fields.ts';

export const MAX_PRODUCT_PICTURES = 10;
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MAX_PRODUCT_OPTIONS = 100;
const MAX_STOCK_CHANGE = 1_000_000;

/** The path that an upload returned. */
export const picturePathSchema = z.string().regex(/^\/api\/pictures\/[\da-f-]{36}$/);

export const uploadedPictureSchema = z.object({ path: z.string() });

/** Accepts the ten digits with any separators, and yields `123-45-67890`. */
const businessNumberSchema = z
  .string()
  .max(40)
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s.-]/g, '').replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3'))
  .regex(/^\d{3}-\d{2}-\d{5}$/, 'Must have ten digits, such as 123-45-67890');

export const sellerInputSchema = z.object({
  name: createTextSchema(50),
  representative: personNameSchema,
  businessNumber: businessNumberSchema,
  mailOrderNumber: createTextSchema(50),
  address: createTextSchema(200),
  phone: z
    .string()
    .max(40)
    .overwrite(normalizePhoneNumber)
    .regex(/^\d{8,12}$/, 'Must have 8 to 12 digits'),
  email: emailSchema,
});

export const staffSellerSchema = versionedRecordSchema.extend(sellerDetailsSchema.shape);

export const categoryInputSchema = z.object({
  name: createTextSchema(30),
  englishName: createTextSchema(30),
  image: picturePathSchema.nullable(),
  position: positionSchema,
});

export const staffCategorySchema = versionedRecordSchema.extend({
  ...categorySchema.shape,
  position: z.int(),
});

export const productStatusSchema = z.enum(['draft', 'onSale', 'soldOut', 'hidden']);

const openingStockSchema = z
  .int()
  .min(0)
  .max(MAX_STOCK_CHANGE)
  .default(0)
  .describe('Applies only when the request creates the SKU');

const optionInputSchema = z.object({
  id: idSchema.nullable().default(null).describe('Null for a new option'),
  label: createTextSchema(100),
  extraPrice: wonSchema,
  openingStock: openingStockSchema,
});

const optionsInputSchema = z
  .array(optionInputSchema)
  .max(MAX_PRODUCT_OPTIONS)
  .refine(
    (options) => new Set(options.map(({ label }) => label)).size === options.length,
    'Labels must be distinct',
  )
  .refine(
    (options) => new Set(options.map(({ id }, index) => id ?? index)).size === options.length,
    'Ids must be distinct',
  );

export const productInputSchema = z
  .object({
    code: createTextSchema(50).toUpperCase(),
    title: createTextSchema(200),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH, 0),
    images: z.array(picturePathSchema).max(MAX_PRODUCT_PICTURES),
    listPrice: wonSchema.min(1),
    salePrice: wonSchema,
    categoryId: idSchema,
    sellerId: idSchema,
    shippingType: shippingTypeSchema,
    leadDays: z.int().min(1).max(90),
    status: productStatusSchema,
    perMemberLimit: z.int().min(1).max(9999).nullable(),
    options: optionsInputSchema,
    openingStock: openingStockSchema,
  })
  .refine(({ listPrice, salePrice }) => salePrice <= listPrice, {
    path: ['salePrice'],
    error: 'salePrice must not exceed listPrice',
  });
export type ProductInput = z.infer<typeof productInputSchema>;

export const staffProductQuerySchema = staffListQuerySchema.extend({
  status: productStatusSchema.optional(),
  categoryId: idSchema.optional(),
});
export type StaffProductQuery = z.infer<typeof staffProductQuerySchema>;

export const staffProductRowSchema = z.object({
  id: z.string(),
  code: z.string(),
  title: z.string(),
  image: z.string().nullable(),
  sellerName: z.string(),
  salePrice: z.int(),
  status: productStatusSchema,
  stock: z.int(),
});

export const staffProductSchema = versionedRecordSchema.extend({
  code: z.string(),
  title: z.string(),
  description: z.string(),
  images: z.array(z.string()),
  listPrice: z.int(),
  salePrice: z.int(),
  categoryId: z.string(),
  sellerId: z.string(),
  shippingType: shippingTypeSchema,
  leadDays: z.int(),
  status: productStatusSchema,
  perMemberLimit: z.int().nullable(),
  options: z.array(z.object({ id: z.string(), label: z.string(), extraPrice: z.int(), stock: z.int() })),
  stock: z.int().describe('The sum over its options, if it has options'),
});

export const stockAdjustmentInputSchema = z.object({
  skuId: idSchema.describe('The id of an option, or of a product that has none'),
  delta: z
    .int()
    .min(-MAX_STOCK_CHANGE)
    .max(MAX_STOCK_CHANGE)
    .refine((delta) => delta !== 0, 'delta must not be 0'),
  reason: createTextSchema(200),
});
export type StockAdjustmentInput = z.infer<typeof stockAdjustmentInputSchema>;

export const stockAdjustmentSchema = z.object({
  id: z.int(),
  optionLabel: z.string().nullable(),
  delta: z.int(),
  stockAfter: z.int(),
  reason: z.string(),
  staffName: z.string(),
  createdAt: instantSchema,
});
