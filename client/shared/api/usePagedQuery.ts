import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '@turnwell/domain';

export interface PagedQuery<Item> {
  data: Item[] | undefined;
  error: Error | null;
  /** `data` still belongs to the previous key. */
  isPlaceholderData: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  loadNextPage: () => void;
  refetch: () => unknown;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | null) => Promise<Page<Item>>;
  /** Keeps the last results on screen while those of a new key load, as a search needs. */
  keepsPreviousData?: boolean;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  keepsPreviousData,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const {
    data,
    error,
    isPlaceholderData,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const loadNextPage = (): void => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return { data, error, isPlaceholderData, hasNextPage, isFetchingNextPage, loadNextPage, refetch };
}
