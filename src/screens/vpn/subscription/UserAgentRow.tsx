import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import {
  type TextCheck,
  TextSettingSheet,
} from '../../../components/TextSettingSheet';
import { parseUserAgent } from '../../../lib/subscriptions/userAgent';
import { updateSubscription } from '../../../reducers/subscriptions/subscriptionThunks';
import type { Subscription } from '../../../types/subscription';

export function UserAgentRow({
  subscription,
}: {
  subscription: Subscription;
}): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  function checkText(text: string): TextCheck {
    const userAgent = parseUserAgent(text);
    return userAgent === null
      ? { error: t('subscription.invalidUserAgent') }
      : {
          saveValue: updateSubscription(subscription.id, {
            userAgent: userAgent || undefined,
          }),
        };
  }

  return (
    <>
      <ListRow
        title={t('subscription.userAgent')}
        note={subscription.userAgent ?? t('editor.default')}
        isNoteLeftToRight={subscription.userAgent !== undefined}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextSettingSheet
          title={t('subscription.userAgent')}
          label={t('subscription.optionalUserAgent')}
          note={t('subscription.userAgentNote')}
          initialText={subscription.userAgent ?? ''}
          checkText={checkText}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
