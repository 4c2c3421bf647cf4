import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '../../../hooks/useStore';
import type { ParsedSubscription } from '../../../lib/import/types';
import {
  addSubscription,
  changeSubscriptionUrl,
  type SubscriptionInput,
} from '../../../reducers/subscriptions/subscriptionThunks';
import {
  StorageError,
  type StorageErrorCode,
} from '../../../services/storage/storageError';
import type { SubscriptionFailure } from '../../../types/subscription';

export interface AttemptState {
  /** The parsed part of the response, present while the request runs. */
  progress?: number;
  failure?: SubscriptionFailure;
  storageErrorCode?: StorageErrorCode;
}

interface SubscriptionAttempt extends AttemptState {
  /** Resolves to the stored content, or to null after a failure. */
  submitSubscription: (
    input: SubscriptionInput,
    bypassesTunnel: boolean,
  ) => Promise<ParsedSubscription | null>;
  /** Ends a running attempt, and clears the outcome of the last one. */
  cancelAttempt: () => void;
}

/**
 * Runs the attempts of one form, which adds a subscription unless `subscriptionId`
 * is given. Unmounting cancels a running attempt.
 */
export function useSubscriptionAttempt(
  subscriptionId?: string,
): SubscriptionAttempt {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<AttemptState>({});
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const submitSubscription: SubscriptionAttempt['submitSubscription'] = async (
    input,
    bypassesTunnel,
  ) => {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const onProgress = (progress: number): void => setAttempt({ progress });
    onProgress(0);
    try {
      const options = { bypassesTunnel, signal, onProgress };
      const result = await dispatch(
        subscriptionId
          ? changeSubscriptionUrl(subscriptionId, input, options)
          : addSubscription(input, options),
      );
      if (signal.aborted) {
        return null;
      }
      setAttempt('failure' in result ? result : {});
      return 'content' in result ? result.content : null;
    } catch (error) {
      if (!(error instanceof StorageError)) {
        throw error;
      }
      setAttempt({ storageErrorCode: error.code });
      return null;
    }
  };

  function cancelAttempt(): void {
    abortController.current?.abort();
    setAttempt({});
  }

  return { ...attempt, submitSubscription, cancelAttempt };
}
