import type { ReactNode } from 'react';
import { getVisibleData, QueryFallback, type QueryResult } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  title: string;
  isTab?: boolean;
  query: QueryResult<Data>;
  /** Renders a whole screen, such as a form whose default values come from `data`. */
  children: (data: Data) => ReactNode;
}

/** A Screen with a skeleton or an error until `query` has data. */
export function QueryScreen<Data>({
  query,
  children,
  ...props
}: QueryScreenProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...props}>
      <QueryFallback query={query} />
    </Screen>
  );
}
