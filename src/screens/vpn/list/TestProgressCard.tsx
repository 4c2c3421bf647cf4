import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppSelector } from '../../../hooks/useStore';
import { selectTestProgress } from '../../../selectors/serverTestSelectors';
import { SPACING } from '../../../theme/tokens';

export function TestProgressCard({
  onStop,
}: {
  onStop: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const progress = useAppSelector(selectTestProgress);
  if (!progress) {
    return null;
  }
  const { phase, completedCount, totalCount, usedBytes } = progress;
  const label = t(`serverTest.progress.${phase}`, {
    completed: completedCount,
    total: totalCount,
  });
  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="chip" isTabular>
            {label}
          </AppText>
          {phase === 'speed' && (
            <AppText variant="note" color="textSecondary" isTabular>
              {t('serverTest.dataUsed', { size: formatBytes(usedBytes) })}
            </AppText>
          )}
        </View>
        <Button variant="secondary" label={t('common.stop')} onPress={onStop} />
      </View>
      <ProgressBar
        label={label}
        fraction={completedCount / Math.max(1, totalCount)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
