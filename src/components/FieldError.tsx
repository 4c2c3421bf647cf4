import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.row}>
      <Icon name="error" size={18} color="error" />
      <AppText variant="note" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1, minWidth: 0 },
});
