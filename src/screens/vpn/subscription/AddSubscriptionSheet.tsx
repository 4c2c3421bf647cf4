import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { parseSubscriptionUrl } from '../../../lib/subscriptions/subscriptionUrl';
import { FailureBanner } from './FailureBanner';
import { useAddSubscription } from './useAddSubscription';

interface AddSubscriptionSheetProps {
  initialUrl?: string;
  /** Called when the user dismisses the sheet, never after `onAdded`. */
  onClose: () => void;
  onAdded: () => void;
}

export function AddSubscriptionSheet({
  initialUrl = '',
  onClose,
  onAdded,
}: AddSubscriptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const { progress, failure, storageErrorCode, submitSubscription } =
    useAddSubscription();
  const [urlText, setUrlText] = useState(initialUrl);
  const [typedName, setTypedName] = useState('');
  const [isUrlInvalid, setIsUrlInvalid] = useState(false);
  const nameField = useRef<TextInput>(null);

  const confirmInsecureUrl = (): Promise<boolean> =>
    requestConfirmation({
      title: t('subscription.insecureTitle'),
      message: t('subscription.insecureMessage'),
      confirmLabel: t('subscription.insecureConfirm'),
      isDestructive: true,
    });

  async function submitForm({ bypassesTunnel = false } = {}): Promise<void> {
    const parsed = parseSubscriptionUrl(urlText);
    setIsUrlInvalid(!parsed);
    if (!parsed || !(parsed.isSecure || (await confirmInsecureUrl()))) {
      return;
    }
    Keyboard.dismiss();
    const name = typedName.trim() || parsed.suggestedName;
    const count = await submitSubscription(
      { url: parsed.url, name },
      bypassesTunnel,
    );
    if (count > 0) {
      showToast('success', t('subscription.added', { count }));
      onAdded();
    }
  }

  async function requestClose(): Promise<void> {
    const hasChanges = urlText !== initialUrl || typedName !== '';
    if (!hasChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('subscription.add')}
      onClose={requestClose}
      footer={
        <Button
          label={t('common.add')}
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
        value={urlText}
        error={isUrlInvalid ? t('subscription.invalidUrl') : null}
        onChangeText={text => {
          setUrlText(text);
          setIsUrlInvalid(false);
        }}
        onSubmitEditing={() => nameField.current?.focus()}
      />
      <TextField
        ref={nameField}
        label={t('subscription.name')}
        returnKeyType="go"
        value={typedName}
        onChangeText={setTypedName}
        onSubmitEditing={() => submitForm()}
      />
      {progress !== undefined && progress > 0 && (
        <ProgressBar label={t('common.loading')} fraction={progress} />
      )}
      {failure && (
        <FailureBanner
          failure={failure}
          bypassAction={{
            label: t('subscription.addWithoutVpn'),
            onPress: () => submitForm({ bypassesTunnel: true }),
          }}
        />
      )}
      {storageErrorCode && (
        <Banner
          tone="error"
          message={t(`storage.errors.${storageErrorCode}`)}
        />
      )}
    </Sheet>
  );
}
