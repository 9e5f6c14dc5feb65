import { readFile } from 'node:fs/promises';
import { shippingTypeSchema } from '@mall/core/contract/fields';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** Reads a cell such as `10kg|20kg=33000`, in which a number after `=` is the option's extra price. */
function parseOptions(cell: string) {
  if (cell === '') return [];
  return cell.split('|').map((option) => {
    const [label = '', extraPrice = '0'] = option.split('=');
    return { label, extraPrice: Number(extraPrice) };
  });
}

const productRowSchema = z.object({
  category: z.string(),
  icon: z.string(),
  title: z.string(),
  listPrice: z.coerce.number(),
  salePrice: z.coerce.number(),
  shippingType: shippingTypeSchema,
  stock: z.coerce.number(),
  options: z.string().transform(parseOptions),
  description: z.string(),
});

export async function readDemoProducts() {
  const content = await readFile(new URL('products.csv', import.meta.url));
  return z.array(productRowSchema).parse(parse(content, { columns: true }));
}
