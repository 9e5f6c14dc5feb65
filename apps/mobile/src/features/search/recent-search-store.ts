import { createAccountStore } from '../../platform/session';

const MAX_RECENT_SEARCHES = 10;

export const useRecentSearches = createAccountStore<{ queries: string[] }>('recent-searches', {
  queries: [],
});

export function removeRecentSearch(query: string) {
  useRecentSearches.setState(({ queries }) => ({ queries: queries.filter((other) => other !== query) }));
}

export function addRecentSearch(query: string) {
  useRecentSearches.setState(({ queries }) => ({
    queries: [...new Set([query, ...queries])].slice(0, MAX_RECENT_SEARCHES),
  }));
}

export function clearRecentSearches() {
  useRecentSearches.setState({ queries: [] });
}
