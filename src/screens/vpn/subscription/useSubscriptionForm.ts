import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '../../../components/Toast';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { isLockedLink } from '../../../lib/import/links/schemes';
import type { ParsedSubscription } from '../../../lib/import/types';
import { describeUrlError } from '../../../lib/settings/urlError';
import { getSubscriptionName } from '../../../lib/subscriptions/plan';
import {
  parseSubscriptionUrl,
  type SubscriptionUrl,
} from '../../../lib/subscriptions/subscriptionUrl';
import { parseUserAgent } from '../../../lib/subscriptions/userAgent';
import {
  type SubscriptionInput,
  updateSubscription,
} from '../../../reducers/subscriptions/subscriptionThunks';
import { selectSubscriptions } from '../../../selectors/subscriptionSelectors';
import type { Subscription } from '../../../types/subscription';
import {
  type AttemptState,
  useSubscriptionAttempt,
} from './useSubscriptionAttempt';

/** The text of each field, as typed. */
type SubscriptionDraft = Required<SubscriptionInput>;

interface SubscriptionForm extends AttemptState {
  urlError: string | null;
  /** Resolves to whether `draft` was stored. */
  submitDraft: (
    draft: SubscriptionDraft,
    bypassesTunnel: boolean,
  ) => Promise<boolean>;
  /** Ends a running attempt, and clears the errors of the last one. */
  clearOutcome: () => void;
}

/** Checks and stores the form that edits `subscription`, or adds one without it. */
export function useSubscriptionForm(
  subscription?: Subscription,
): SubscriptionForm {
  const { t } = useTranslation();
  const save = useSave();
  const requestConfirmation = useConfirm();
  const subscriptions = useAppSelector(selectSubscriptions);
  const { submitSubscription, cancelAttempt, ...attempt } =
    useSubscriptionAttempt(subscription?.id);
  const [urlError, setUrlError] = useState<string | null>(null);

  function getUrlError(
    text: string,
    parsed: SubscriptionUrl | null,
  ): string | null {
    if (!parsed) {
      return isLockedLink(text)
        ? t('import.errors.locked_link')
        : (describeUrlError(text, t) ?? t('subscription.invalidUrl'));
    }
    const owner = subscriptions.find(({ url }) => url === parsed.url);
    return subscription && owner && owner.id !== subscription.id
      ? t('subscription.duplicateUrl', { name: getSubscriptionName(owner) })
      : null;
  }

  const confirmInsecureUrl = (): Promise<boolean> =>
    requestConfirmation({
      title: t('subscription.insecureTitle'),
      message: t('subscription.insecureMessage'),
      confirmLabel: subscription
        ? t('subscription.insecureSave')
        : t('subscription.insecureConfirm'),
      isDestructive: true,
    });

  function describeSuccess({ servers, skipped }: ParsedSubscription): string {
    const summary = subscription
      ? t('subscription.updated')
      : t('subscription.added', { count: servers.length });
    const count = skipped.filter(
      ({ reason }) => reason !== 'placeholder',
    ).length;
    return count > 0
      ? `${summary}\n${t('subscription.skippedCount', { count })}`
      : summary;
  }

  const submitDraft: SubscriptionForm['submitDraft'] = async (
    draft,
    bypassesTunnel,
  ) => {
    const parsed = parseSubscriptionUrl(draft.url);
    const userAgent = parseUserAgent(draft.userAgent);
    const error = getUrlError(draft.url, parsed);
    setUrlError(error);
    if (!parsed || error || userAgent === null) {
      return false;
    }
    const input = {
      url: parsed.url,
      name: draft.name.trim() || parsed.suggestedName,
      userAgent: userAgent || undefined,
    };
    if (input.url === subscription?.url) {
      return save(updateSubscription(subscription.id, input));
    }
    if (!parsed.isSecure && !(await confirmInsecureUrl())) {
      return false;
    }
    Keyboard.dismiss();
    const content = await submitSubscription(input, bypassesTunnel);
    if (content) {
      showToast('success', describeSuccess(content));
    }
    return content !== null;
  };

  function clearOutcome(): void {
    cancelAttempt();
    setUrlError(null);
  }

  return { ...attempt, urlError, submitDraft, clearOutcome };
}
