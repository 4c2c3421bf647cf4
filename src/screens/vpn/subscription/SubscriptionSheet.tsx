import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { parseUserAgent } from '../../../lib/subscriptions/userAgent';
import type { Subscription } from '../../../types/subscription';
import { FailureBanner } from './FailureBanner';
import { PlanCard } from './PlanCard';
import { SupportLink } from './SupportLink';
import { useSubscriptionForm } from './useSubscriptionForm';

interface SubscriptionSheetProps {
  /** The subscription to edit. Without it, the sheet adds one. */
  subscription?: Subscription;
  initialUrl?: string;
  /** Called when the user dismisses the sheet, never after `onSaved`. */
  onClose: () => void;
  onSaved: () => void;
}

export function SubscriptionSheet({
  subscription,
  initialUrl = '',
  onClose,
  onSaved,
}: SubscriptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const {
    progress,
    failure,
    storageErrorCode,
    urlError,
    submitDraft,
    clearOutcome,
  } = useSubscriptionForm(subscription);
  const initialDraft = {
    url: subscription?.url ?? initialUrl,
    name: subscription?.name ?? '',
    userAgent: subscription?.userAgent ?? '',
  };
  const [draft, setDraft] = useState(initialDraft);
  const nameField = useRef<TextInput>(null);

  async function submitForm({ bypassesTunnel = false } = {}): Promise<void> {
    if (await submitDraft(draft, bypassesTunnel)) {
      onSaved();
    }
  }

  async function requestClose(): Promise<void> {
    const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
    if (!hasChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={subscription ? t('subscription.edit') : t('subscription.add')}
      onClose={requestClose}
      footer={
        <Button
          label={subscription ? t('common.save') : t('common.add')}
          isLoading={progress !== undefined}
          onPress={submitForm}
        />
      }
    >
      <TextField
        kind="address"
        label={t('subscription.url')}
        keyboardType="url"
        returnKeyType="next"
        submitBehavior="submit"
        value={draft.url}
        error={urlError}
        onChangeText={url => {
          clearOutcome();
          setDraft({ ...draft, url });
        }}
        onSubmitEditing={() => nameField.current?.focus()}
      />
      <TextField
        ref={nameField}
        label={t('subscription.name')}
        returnKeyType="go"
        editable={progress === undefined}
        value={draft.name}
        placeholder={subscription?.title}
        onChangeText={name => setDraft({ ...draft, name })}
        onSubmitEditing={() => submitForm()}
      />
      {progress !== undefined && progress > 0 && (
        <ProgressBar label={t('common.loading')} fraction={progress} />
      )}
      {failure && (
        <>
          <FailureBanner
            announcement={failure.metadata?.announcement}
            failure={failure}
            bypassAction={{
              label: subscription
                ? t('subscription.saveWithoutVpn')
                : t('subscription.addWithoutVpn'),
              onPress: () => submitForm({ bypassesTunnel: true }),
            }}
          />
          <PlanCard plan={failure.metadata ?? {}} />
          <SupportLink url={failure.metadata?.supportUrl} />
        </>
      )}
      <TextField
        kind="address"
        label={t('subscription.optionalUserAgent')}
        note={t('subscription.userAgentNote')}
        returnKeyType="go"
        editable={progress === undefined}
        value={draft.userAgent}
        error={
          parseUserAgent(draft.userAgent) === null
            ? t('subscription.invalidUserAgent')
            : null
        }
        onChangeText={userAgent => setDraft({ ...draft, userAgent })}
        onSubmitEditing={() => submitForm()}
      />
      {storageErrorCode && (
        <Banner
          tone="error"
          message={t(`storage.errors.${storageErrorCode}`)}
        />
      )}
    </Sheet>
  );
}
