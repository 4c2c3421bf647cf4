import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ExpiryBadge } from '../../../components/ExpiryBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useAppSelector } from '../../../hooks/useStore';
import { DESCRIPTORS } from '../../../lib/protocols/descriptors';
import { isUnencrypted } from '../../../lib/servers/encryption';
import { useAppNavigation } from '../../../navigation/routes';
import { selectIsAutomatic } from '../../../selectors/groupSelectors';
import {
  selectCurrentServer,
  selectHasServers,
} from '../../../selectors/serverSelectors';
import { useAutomaticStatus } from '../list/useAutomaticStatus';

export function ServerCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAutomatic = useAppSelector(selectIsAutomatic);
  const { chosenServer, description } = useAutomaticStatus();
  const currentServer = useAppSelector(selectCurrentServer);
  const server = isAutomatic ? chosenServer : currentServer;
  const hasServers = useAppSelector(selectHasServers);

  function getTexts(): { title: string; note?: string } {
    if (!server) {
      return isAutomatic
        ? { title: t('automatic.title'), note: description }
        : { title: t('vpn.chooseServer') };
    }
    const protocol = DESCRIPTORS[server.protocol].name;
    const note = isAutomatic
      ? `${t('automatic.title')} · ${protocol}`
      : protocol;
    return { title: server.name, note };
  }

  if (!hasServers) {
    return (
      <ListGroup>
        <ListRow icon="dns" title={t('vpn.empty')} note={t('vpn.emptyHint')} />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="dns"
        {...getTexts()}
        accessibilityHint={t('vpn.chooseServer')}
        onPress={() => navigation.navigate('ServerList')}
      >
        {server && isUnencrypted(server) && (
          <Badge
            tone="warning"
            icon="lock-open"
            label={t('unencrypted.badge')}
          />
        )}
        {server?.expiresAt && <ExpiryBadge expiresAt={server.expiresAt} />}
      </ListRow>
    </ListGroup>
  );
}
