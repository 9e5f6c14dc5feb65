import { randomUUID } from 'node:crypto';
import type { ImportProblem } from '@mall/core/contract/spreadsheets';
import type { ProductRow } from '@mall/core/spreadsheets/product-layout';
import { pick } from 'es-toolkit';
import type { ProductValues } from '../../catalog/upsert-products.ts';
import { listZeroPaddedCodes, type Catalog } from './load-catalog.ts';

const VALUE_COLUMNS = [
  'title',
  'description',
  'listPrice',
  'salePrice',
  'shippingType',
  'leadDays',
  'status',
  'perMemberLimit',
] as const;
const PRODUCT_COLUMNS = [...VALUE_COLUMNS, 'category', 'seller'] as const;
const NEW_PRODUCT_COLUMNS = ['title', 'category', 'seller', 'salePrice'] as const;
const DEFAULT_LEAD_DAYS = { fast: 1, standard: 3 };

/** A product's own columns may be repeated or left blank on the rows of its options, but may not differ. */
function listConflicts(rows: ProductRow[]): ImportProblem[] {
  return PRODUCT_COLUMNS.flatMap((column) => {
    const [firstRow, ...otherRows] = rows.filter((row) => row[column] !== undefined);
    return otherRows
      .filter((row) => row[column] !== firstRow?.[column])
      .map(({ rowNumber }): ImportProblem => ({
        rowNumber,
        column,
        code: 'conflictingRows',
        otherRowNumber: firstRow?.rowNumber,
      }));
  });
}

function listUnknownNames(catalog: Catalog, { rowNumber, category, seller }: ProductRow): ImportProblem[] {
  const problems: ImportProblem[] = [];
  if (category && !catalog.findCategoryId(category))
    problems.push({ rowNumber, column: 'category', code: 'notFound', value: category });
  if (seller && !catalog.findSellerId(seller))
    problems.push({ rowNumber, column: 'seller', code: 'notFound', value: seller });
  return problems;
}

function buildDefaults({ code, shippingType = 'standard' }: ProductRow) {
  const leadDays = DEFAULT_LEAD_DAYS[shippingType];
  return {
    id: randomUUID(),
    code,
    description: '',
    shippingType,
    leadDays,
    status: 'draft',
    perMemberLimit: null,
  } as const;
}

/** Undefined where a new product lacks one of NEW_PRODUCT_COLUMNS. */
function buildValues(catalog: Catalog, row: ProductRow): ProductValues | undefined {
  const stored = catalog.productsByCode.get(row.code);
  const title = row.title ?? stored?.title;
  const salePrice = row.salePrice ?? stored?.salePrice;
  const categoryId = row.category ? catalog.findCategoryId(row.category) : stored?.categoryId;
  const sellerId = row.seller ? catalog.findSellerId(row.seller) : stored?.sellerId;
  if (!title || salePrice === undefined || !categoryId || !sellerId) return undefined;
  const listPrice = row.listPrice ?? stored?.listPrice ?? salePrice;
  return {
    ...(stored ?? buildDefaults(row)),
    ...pick(row, VALUE_COLUMNS),
    title,
    listPrice,
    salePrice,
    categoryId,
    sellerId,
  };
}

/** Combines the rows of one code with the stored product. Returns the product's values, or the problems. */
export function resolveProduct(catalog: Catalog, rows: ProductRow[]): ProductValues | ImportProblem[] {
  const mergedRow = rows.reduce((merged, row) => ({ ...row, ...merged }));
  const { rowNumber, code } = mergedRow;
  const { productsByCode } = catalog;

  const paddedCode = listZeroPaddedCodes(code).find((candidate) => productsByCode.has(candidate));
  if (paddedCode && !productsByCode.has(code))
    return [{ rowNumber, column: 'code', code: 'lostLeadingZeros', value: paddedCode }];
  const problems = [...listConflicts(rows), ...listUnknownNames(catalog, mergedRow)];
  if (problems.length > 0) return problems;

  const values = buildValues(catalog, mergedRow);
  if (!values) {
    const blankColumns = NEW_PRODUCT_COLUMNS.filter((column) => mergedRow[column] === undefined);
    return blankColumns.map((column) => ({ rowNumber, column, code: 'required' }));
  }
  if (values.listPrice === 0) return [{ rowNumber, column: 'listPrice', code: 'required' }];
  if (values.salePrice > values.listPrice)
    return [{ rowNumber, column: 'salePrice', code: 'aboveListPrice', limit: values.listPrice }];
  return values;
}
