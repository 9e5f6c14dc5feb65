export interface CheckoutParamLine {
  productId: string;
  optionId?: string | null;
  qty: number;
  broadcastId?: string | null;
  liveStreamId?: string | null;
}

// Neither separator occurs in an id or needs escaping in a URL.
const LINE_SEPARATOR = '~';
const FIELD_SEPARATOR = '_';

/** Packs lines into the `lines` param of the checkout screen, whose link must be flat. */
export function encodeCheckoutLines(lines: readonly CheckoutParamLine[]): string {
  return lines
    .map((line) =>
      [line.productId, line.optionId, line.qty, line.broadcastId, line.liveStreamId].join(FIELD_SEPARATOR),
    )
    .join(LINE_SEPARATOR);
}

/** Does not validate: the server refuses the lines of a damaged link. */
export function decodeCheckoutLines(encodedLines: string): Required<CheckoutParamLine>[] {
  return encodedLines.split(LINE_SEPARATOR).map((encodedLine) => {
    const [productId, optionId = null, qty, broadcastId = null, liveStreamId = null] = encodedLine
      .split(FIELD_SEPARATOR)
      .map((field) => (field === '' ? null : field));
    return { productId: productId ?? '', optionId, qty: Number(qty), broadcastId, liveStreamId };
  });
}
