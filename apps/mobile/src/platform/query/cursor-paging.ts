/** Spread into `useInfiniteQuery` for a list that pages by cursor; `pageParam` is the cursor. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};
