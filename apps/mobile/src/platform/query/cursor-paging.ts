/** Spread into `useInfiniteQuery` for a list that pages by cursor; `pageParam` is the cursor. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor: string | null }>(page: Page) => page.nextCursor ?? undefined,
};
