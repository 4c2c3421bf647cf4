import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { StartRefusalBanner } from '../../../components/StartRefusalBanner';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { selectSelectedServer } from '../../../selectors/serverSelectors';
import { selectTunnelFailure } from '../../../selectors/sessionSelectors';
import { SPACING } from '../../../theme/tokens';
import { useTunnelToggle } from '../useTunnelToggle';

/** The tunnel's state and button. VPN home explains a failure. */
export function SessionBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const server = useAppSelector(selectSelectedServer);
  const failure = useAppSelector(selectTunnelFailure);
  const { state, tone, badgeIcon, stateLabel, buttonLabel, toggleConnection } =
    useTunnelToggle();
  const isOff = state === 'disconnected';
  return (
    <>
      <StartRefusalBanner mode="tunnel" />
      <View style={styles.bar}>
        <Badge isCentered tone={tone} icon={badgeIcon} label={stateLabel} />
        {failure && (
          <Button
            variant="text"
            label={t('common.details')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Vpn' })}
          />
        )}
        <View style={styles.action}>
          <Button
            variant={isOff ? 'primary' : 'secondary'}
            label={buttonLabel}
            isDisabled={isOff && !server}
            onPress={toggleConnection}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  action: { flexGrow: 1 },
});
