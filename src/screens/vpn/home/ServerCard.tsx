import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ExpiryBadge } from '../../../components/ExpiryBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useAppSelector } from '../../../hooks/useStore';
import { PROTOCOL_NAMES } from '../../../lib/format/protocolName';
import { useAppNavigation } from '../../../navigation/routes';
import {
  selectCurrentServer,
  selectHasServers,
} from '../../../selectors/serverSelectors';

export function ServerCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const server = useAppSelector(selectCurrentServer);
  const hasServers = useAppSelector(selectHasServers);
  if (!hasServers) {
    return (
      <Card>
        <EmptyState
          icon="dns"
          title={t('vpn.empty')}
          message={t('vpn.emptyHint')}
          action={{
            label: t('common.add'),
            onPress: () => navigation.navigate('AddServer'),
          }}
        />
      </Card>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="dns"
        title={server?.name ?? t('vpn.chooseServer')}
        note={server ? PROTOCOL_NAMES[server.protocol] : undefined}
        accessibilityHint={t('vpn.chooseServer')}
        onPress={() => navigation.navigate('ServerList')}
      >
        {server?.expiresAt && <ExpiryBadge expiresAt={server.expiresAt} />}
      </ListRow>
    </ListGroup>
  );
}
