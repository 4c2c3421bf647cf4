import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import credits from '../../constants/credits.json';
import { useServices } from '../../contexts/ServicesContext';

const CREDIT_GROUPS = ['dataSources', 'libraries'] as const;

export function LicensesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Sheet title={t('about.licenses')} onClose={onClose}>
      <AppText variant="bodySmall">{t('about.licenseNote')}</AppText>
      {CREDIT_GROUPS.map(group => (
        <ListGroup key={group} title={t(`about.${group}`)}>
          {credits[group].map(({ name, license, url }) => (
            <ListRow
              key={name}
              role="link"
              title={name}
              note={license}
              trailing={
                <Icon name="open-in-new" size={18} color="textTertiary" />
              }
              onPress={() => system.openUrl(url)}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
