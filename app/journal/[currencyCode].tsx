import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JournalScreen } from '@/src/features/journals/components/JournalScreen';
import { type FilterParams, parseFilterParams } from '@/src/features/journals/lib/filterParams';

export default function JournalRoute(): ReactNode {
  const filter = parseFilterParams(useLocalSearchParams<FilterParams>());
  // A link can change the parameters of the open route. The key then restarts the screen from the new filter.
  return <JournalScreen key={JSON.stringify(filter)} initialFilter={filter} />;
}
