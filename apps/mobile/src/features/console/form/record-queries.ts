import { MAX_RECORD_OPTION_IDS, type RecordKind, type RecordOption } from '@mall/core/contract/console';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../../platform/api';
import { cursorPaging } from '../../../platform/query';

export function useRecordSearch(kind: RecordKind, search: string) {
  return useInfiniteQuery({
    queryKey: ['staff', 'record-options', kind, 'search', search],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/staff/record-options/{kind}', {
        params: { path: { kind }, query: { search, cursor: pageParam } },
        signal,
      }),
    ...cursorPaging,
  });
}

async function fetchRecordOptions(kind: RecordKind, ids: string[]): Promise<RecordOption[]> {
  const options: RecordOption[] = [];
  for (let offset = 0; offset < ids.length; offset += MAX_RECORD_OPTION_IDS) {
    const query = {
      ids: ids.slice(offset, offset + MAX_RECORD_OPTION_IDS).join(),
      limit: MAX_RECORD_OPTION_IDS,
    };
    const page = await api.get('/api/staff/record-options/{kind}', { params: { path: { kind }, query } });
    options.push(...page.items);
  }
  return options;
}

export function useRecordOptions(kind: RecordKind, ids: string[]) {
  return useQuery({
    queryKey: ['staff', 'record-options', kind, 'ids', [...ids].sort()],
    queryFn: () => fetchRecordOptions(kind, ids),
    placeholderData: keepPreviousData,
  });
}
