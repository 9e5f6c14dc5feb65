export { cursorPaging } from './cursor-paging';
export { persistedQuery } from './persistence';
