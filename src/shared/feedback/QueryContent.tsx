import type { ReactNode } from 'react';

import { ScrollContent } from '../layout/ScrollContent';
import { ListPlaceholder } from './ListPlaceholder';
import { QueryErrorState, type QueryStatus } from './QueryErrorState';

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  /** The skeleton. It defaults to a card of rows. */
  placeholder?: ReactNode;
  children(data: Data): ReactNode;
}

/** The body of a screen under its header: the skeleton, the error state, or `children` with the loaded data. */
export function QueryContent<Data>({ query, placeholder, children }: QueryContentProps<Data>): ReactNode {
  if (!query.error && query.data !== undefined) return children(query.data);
  return <QueryFallback query={query} placeholder={placeholder} />;
}

export function QueryFallback({ query, placeholder }: { query: QueryStatus; placeholder?: ReactNode }): ReactNode {
  return (
    <ScrollContent>
      {query.error ? <QueryErrorState query={query} /> : (placeholder ?? <ListPlaceholder />)}
    </ScrollContent>
  );
}
