import type { ReactNode } from 'react';
import { EmptyState, Skeleton } from '@/components/ui';
import { describeError, isRefusal } from '@/shared/api/errors';

export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Earlier data stays through a connection failure, but not after the server refuses the read. */
export function getVisibleData<Data>({ data, error }: QueryResult<Data>): Data | undefined {
  return isRefusal(error) ? undefined : data;
}

export function QueryFallback({
  query: { error, refetch },
}: {
  query: QueryResult<unknown>;
}): ReactNode {
  if (!error) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle"
      title="Could not load this"
      message={describeError(error)}
      action={{ label: 'Retry', icon: 'refresh-cw', onPress: refetch }}
    />
  );
}

/** Shows a skeleton, an error with Retry, or `children` of the data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);
  return data === undefined ? <QueryFallback query={query} /> : children(data);
}
