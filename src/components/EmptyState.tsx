import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { getTint } from '../theme/colors';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View
        style={[styles.circle, { backgroundColor: getTint(colors.primary) }]}
      >
        <Icon name={icon} size={28} color="primary" />
      </View>
      {title !== undefined && (
        <AppText variant="rowTitle" isCentered>
          {title}
        </AppText>
      )}
      {message !== undefined && (
        <AppText variant="bodySmall" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  circle: { padding: 14, borderRadius: RADII.capsule },
  button: { minWidth: 140, marginTop: SPACING.sm },
});
