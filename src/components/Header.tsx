import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_FONT_SCALE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  note?: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** A tab's first screen has a large title and no back button. */
  isTabRoot?: boolean;
}

export function Header({
  title,
  note,
  actions,
  isTabRoot,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isTabRoot && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isTabRoot ? 'title' : 'heading'}
          numberOfLines={isTabRoot ? 1 : 2}
          adjustsFontSizeToFit={isTabRoot}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="note" color="textSecondary">
            {note}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
