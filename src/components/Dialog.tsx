import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';

export interface DialogContent {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface DialogProps extends DialogContent {
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question with two answers. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors, floatingEdge } = useTheme();
  return (
    <Overlay alignment="center" onClose={onCancel}>
      <View
        aria-modal
        testID="dialog"
        style={[styles.dialog, floatingEdge, { backgroundColor: colors.sheet }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="value">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {message}
          </AppText>
          {children}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onCancel}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '94%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: RADII.dialog,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: 22 },
});
