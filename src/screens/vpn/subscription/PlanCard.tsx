import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ExpiryBadge } from '../../../components/ExpiryBadge';
import { RingGauge } from '../../../components/RingGauge';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  getQuotaWarning,
  getUsedFraction,
} from '../../../lib/subscriptions/plan';
import { LARGE_FONT_SCALE } from '../../../theme/tokens';
import type { PlanUsage } from '../../../types/subscription';

const QUOTA_COLORS = { quotaLow: 'warning', quotaExhausted: 'error' } as const;

/** Renders nothing when the provider reports neither usage nor expiry. */
export function PlanCard({ plan }: { plan: PlanUsage }): ReactNode {
  const { t } = useTranslation();
  const { formatQuota, formatPercent } = useFormatter();
  const { usedBytes, totalBytes, expiresAt } = plan;
  const formatBytes = (byteCount: number): string =>
    formatQuota(byteCount, totalBytes);

  function getUsageText(): string | null {
    if (usedBytes === undefined) {
      return totalBytes
        ? t('subscription.quota', { size: formatBytes(totalBytes) })
        : null;
    }
    const used = formatBytes(usedBytes);
    return totalBytes
      ? t('subscription.usedOfTotal', { used, total: formatBytes(totalBytes) })
      : t('serverTest.dataUsed', { size: used });
  }

  const usageText = getUsageText();
  if (!usageText && !expiresAt) {
    return null;
  }
  const usedFraction = getUsedFraction(plan);
  const quotaWarning = getQuotaWarning(plan);
  return (
    <Card accessible style={styles.card}>
      {usedBytes !== undefined && totalBytes !== undefined && (
        <RingGauge
          fraction={usedFraction}
          color={quotaWarning ? QUOTA_COLORS[quotaWarning] : 'primary'}
        >
          <AppText variant="heading" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
            {formatPercent(usedFraction * 100)}
          </AppText>
        </RingGauge>
      )}
      {usageText && (
        <AppText variant="rowTitle" isCentered>
          {usageText}
        </AppText>
      )}
      {expiresAt && (
        <View>
          <ExpiryBadge expiresAt={expiresAt} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
