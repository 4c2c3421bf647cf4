import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';

interface ImportProgressProps {
  fraction: number;
  onStop: () => void;
}

export function ImportProgress({
  fraction,
  onStop,
}: ImportProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="rowTitle" style={styles.title}>
          {t('import.progress')}
        </AppText>
        <Button
          variant="text"
          label={t('common.stop')}
          isDisabled={fraction === 1}
          onPress={onStop}
        />
      </View>
      <ProgressBar fraction={fraction} label={t('import.progress')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
