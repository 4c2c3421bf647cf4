import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/Toast';
import { useServices } from '../../../contexts/ServicesContext';

export function SupportLink({ url }: { url?: string }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    url !== undefined && (
      <ListGroup>
        <ListRow
          role="link"
          title={t('subscription.support')}
          note={url}
          isNoteLeftToRight
          trailing={<Icon name="open-in-new" size={18} color="textTertiary" />}
          onPress={() =>
            system
              .openUrl(url)
              .catch(() => showToast('error', t('subscription.supportFailed')))
          }
        />
      </ListGroup>
    )
  );
}
