import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from '../feedback/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { FormPlaceholder } from './FormPlaceholder';

interface FormLoaderProps<Data> {
  /** The header's title until the form renders its own. */
  title: string;
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a form once its initial values have loaded. A later read error never unmounts it. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <ScreenHeader title={title} navigation="close" />
      <QueryFallback query={query} placeholder={<FormPlaceholder />} />
    </Screen>
  );
}
