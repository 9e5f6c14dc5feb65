/** The share of the screen's height that the checkout sheet leaves to the video above it. */
export const UNCOVERED_HEIGHT_RATIO = 0.4;
