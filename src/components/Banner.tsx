import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { getTint, type Tone } from '../theme/colors';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, TONE_ICONS } from './Icon';

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  actions?: ButtonAction[];
  /** For a past event. A dismissed banner stays hidden until it is mounted again. */
  isDismissible?: boolean;
}

/** An inline notice that stays for as long as its cause does. */
export function Banner({
  tone,
  title,
  message,
  actions: ownActions = [],
  isDismissible,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) {
    return null;
  }
  const dismissAction = {
    label: t('vpn.dismiss'),
    onPress: () => setIsDismissed(true),
  };
  const actions = isDismissible ? [dismissAction, ...ownActions] : ownActions;
  return (
    <View style={[styles.banner, { backgroundColor: colors.card }]}>
      <View style={{ backgroundColor: getTint(colors[tone]) }}>
        <View accessible aria-live="polite" style={styles.content}>
          <Icon name={TONE_ICONS[tone]} size={20} color={tone} />
          <View style={styles.texts}>
            {title !== undefined && <AppText variant="chip">{title}</AppText>}
            <AppText variant="bodySmall">{message}</AppText>
          </View>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.innerTile, overflow: 'hidden' },
  content: { flexDirection: 'row', gap: 10, padding: 14 },
  texts: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.md,
  },
});
