import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { SPACING } from '../../../theme/tokens';
import { useTrustGroup } from './useTrustGroup';

/** Offers to pin all self-signed servers of a subscription at once. */
export function TrustGroupNotice({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { unpinnedCount, trustAll } = useTrustGroup(groupId);
  const [isTrusting, setIsTrusting] = useState(false);

  async function requestTrust(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('fingerprint.group.title'),
      message: t('fingerprint.group.message'),
      confirmLabel: t('fingerprint.group.trustAll'),
    });
    if (isConfirmed) {
      setIsTrusting(true);
      await trustAll();
      setIsTrusting(false);
    }
  }

  return (
    unpinnedCount > 0 && (
      <View style={styles.notice}>
        <AppText variant="note" color="textSecondary">
          {t('fingerprint.group.notice', { count: unpinnedCount })}
        </AppText>
        <Button
          variant="secondary"
          label={t('fingerprint.group.trustAll')}
          isLoading={isTrusting}
          onPress={requestTrust}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
