import { useRef } from 'react';

/**
 * Returns a function that calls `sendRequest` with a client-generated id. Retrying a failed request
 * with an equal `payload` reuses its id, so that a lost response creates no duplicate. An edited
 * payload gets a new id, because the server would ignore the edit as a replay.
 */
export function useIdempotentRequest() {
  const unconfirmed = useRef<{ id: string; payloadJson: string }>(null);

  return async <Result>(payload: unknown, sendRequest: (id: string) => Promise<Result>) => {
    const payloadJson = JSON.stringify(payload);
    if (unconfirmed.current?.payloadJson !== payloadJson) {
      unconfirmed.current = { id: crypto.randomUUID(), payloadJson };
    }
    const result = await sendRequest(unconfirmed.current.id);
    unconfirmed.current = null;
    return result;
  };
}
