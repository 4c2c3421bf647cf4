import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext';
import { useAppDispatch } from '../../../hooks/useStore';
import { addSubscription } from '../../../reducers/subscriptions/subscriptionThunks';
import {
  StorageError,
  type StorageErrorCode,
} from '../../../services/storage/storageError';
import type { SubscriptionFailure } from '../../../types/subscription';

interface AttemptState {
  /** The parsed part of the response, present while the request runs. */
  progress?: number;
  failure?: SubscriptionFailure;
  storageErrorCode?: StorageErrorCode;
}

interface SubscriptionAttempt extends AttemptState {
  /** Resolves to the number of stored servers, which is 0 after a failure. */
  submitSubscription: (
    input: { url: string; name: string },
    bypassesTunnel: boolean,
  ) => Promise<number>;
}

/** Runs the attempts of one form. Unmounting cancels a running one. */
export function useAddSubscription(): SubscriptionAttempt {
  const { cipher } = useServices();
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<AttemptState>({});
  // A panel counts each new client id as a device, so a retry reuses its URL's id.
  const clientIdsByUrl = useRef(new Map<string, string>());
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const submitSubscription: SubscriptionAttempt['submitSubscription'] = async (
    input,
    bypassesTunnel,
  ) => {
    const clientId =
      clientIdsByUrl.current.get(input.url) ?? cipher.generateUuid();
    clientIdsByUrl.current.set(input.url, clientId);
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const onProgress = (progress: number): void => setAttempt({ progress });
    onProgress(0);
    try {
      const result = await dispatch(
        addSubscription(input, {
          clientId,
          bypassesTunnel,
          signal,
          onProgress,
        }),
      );
      if (signal.aborted) {
        return 0;
      }
      setAttempt('failure' in result ? result : {});
      return 'content' in result ? result.content.servers.length : 0;
    } catch (error) {
      if (!(error instanceof StorageError)) {
        throw error;
      }
      setAttempt({ storageErrorCode: error.code });
      return 0;
    }
  };

  return { ...attempt, submitSubscription };
}
