/** Rounded to one decimal, and null without reviews. */
export function getAverageRating(ratingSum: number, reviewCount: number): number | null {
  return reviewCount > 0 ? Math.round((ratingSum * 10) / reviewCount) / 10 : null;
}
