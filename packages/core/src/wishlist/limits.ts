export const MAX_RECENTLY_VIEWED = 50;
