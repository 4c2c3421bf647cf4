import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../../components/Button';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppNavigation } from '../../../navigation/routes';
import type { Server } from '../../../types/server';
import type { ConnectionFailure, FailureCode } from '../../../types/session';

/** No field of the server can fix these. */
const OTHER_SERVER_CODES: FailureCode[] = [
  'algorithm_unsupported',
  'server_throttled',
  'server_offline',
  'connection_lost',
  'connection_frozen',
];
/** For a provider's server, an outage or a filter is more likely than a typo. */
const UNREACHABLE_CODES: FailureCode[] = [
  'name_not_found',
  'port_refused',
  'timeout',
  'handshake_reset',
];
/** Only the provider can replace the login of its server. */
const LOGIN_CODES: FailureCode[] = [
  'login_rejected',
  'no_response',
  'plan_expired',
];

/** Returns the action that opens the screen on which `failure` can be fixed. */
export function useFailureAction(
  { code, stage }: ConnectionFailure,
  server: Server | null,
): ButtonAction {
  const { t } = useTranslation();
  const { system } = useServices();
  const navigation = useAppNavigation();
  const subscriptionId = server?.subscriptionId;

  if (stage === 'network' || code === 'tun_failed') {
    return {
      label: t('common.openSettings'),
      onPress: () =>
        system.openSettings(code === 'tun_failed' ? 'vpn' : 'network'),
    };
  }
  if (code === 'clock_incorrect') {
    return {
      label: t('common.openSettings'),
      onPress: () => system.openSettings('date'),
    };
  }
  if (
    code === 'no_installed_app' ||
    (code === 'tunnel_dns_failed' && !server?.tunnelDns)
  ) {
    return {
      label: t('common.openSettings'),
      onPress: () => navigation.navigate('VpnSettings'),
    };
  }
  if (subscriptionId && LOGIN_CODES.includes(code)) {
    return {
      label: t('failure.openSubscription'),
      onPress: () =>
        navigation.navigate('SubscriptionDetail', { subscriptionId }),
    };
  }
  if (
    !server ||
    OTHER_SERVER_CODES.includes(code) ||
    (subscriptionId && UNREACHABLE_CODES.includes(code))
  ) {
    return {
      label: t('vpn.chooseServer'),
      onPress: () => navigation.navigate('ServerList'),
    };
  }
  return {
    label: t('failure.editServer'),
    onPress: () => navigation.navigate('ServerEditor', { serverId: server.id }),
  };
}
