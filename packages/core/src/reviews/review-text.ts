export const SPONSORED_MARK = '[협찬]';

/** The mark is added on display, so no edit can remove it and it does not count towards the length. */
export function formatReviewText({ text, isSponsored }: { text: string; isSponsored: boolean }): string {
  return isSponsored && !text.startsWith(SPONSORED_MARK) ? `${SPONSORED_MARK} ${text}` : text;
}
