import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PAGE_SIZE } from '@/constants/limits';
import { useRuntime, type Runtime } from '@/context/runtime';

/** Prefix of the key of every database read. A write invalidates them all. */
export const DIARY_QUERY_KEY = 'diary';

export interface PagedRows<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  isError: boolean;
  loadNextPage(): void;
  refetch(): void;
}

/** `queryKey` must hold every input of `readData`, which returns null, not undefined, for no row. */
export function useDiaryQuery<Data>(
  queryKey: QueryKey,
  readData: (runtime: Runtime) => Promise<Data>,
): UseQueryResult<Data> {
  const runtime = useRuntime();
  return useQuery({ queryKey: [DIARY_QUERY_KEY, ...queryKey], queryFn: () => readData(runtime) });
}

/** Loads `PAGE_SIZE` rows at a time. The old rows stay on screen while a new `queryKey` loads. */
export function usePagedDiaryQuery<Row>(
  queryKey: QueryKey,
  readPage: (runtime: Runtime, offset: number) => Promise<Row[]>,
): PagedRows<Row> {
  const runtime = useRuntime();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [DIARY_QUERY_KEY, ...queryKey],
    queryFn: ({ pageParam }) => readPage(runtime, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : null,
    placeholderData: keepPreviousData,
  });
  return {
    rows: data?.pages.flat(),
    isError,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    refetch: () => void refetch(),
  };
}
