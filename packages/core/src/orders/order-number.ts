/** Writes the 16 `digits` of an order number as it is stored: the day, a dash and the serial. */
export function formatOrderNumber(digits: string): string {
  return `${digits.slice(0, 8)}-${digits.slice(8)}`;
}
