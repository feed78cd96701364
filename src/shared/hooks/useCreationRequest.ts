import { useEffect, useEffectEvent, useId } from 'react';

const listenersByRequestId = new Map<string, (recordId: string) => void>();

/**
 * Lets a form select a record that is created in another form, pushed above it. Pass the returned id to that
 * form's route as `requestId`.
 */
export function useCreationRequest(onCreated: (recordId: string) => void): string {
  const requestId = useId();
  const handleCreated = useEffectEvent(onCreated);

  useEffect(() => {
    listenersByRequestId.set(requestId, (recordId) => handleCreated(recordId));
    return () => void listenersByRequestId.delete(requestId);
  }, [requestId]);

  return requestId;
}

/** Hands `recordId` to the form that made the request, if there is one. */
export function reportCreatedRecord(requestId: string | undefined, recordId: string): void {
  if (requestId !== undefined) listenersByRequestId.get(requestId)?.(recordId);
}
