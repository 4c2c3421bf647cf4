import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { selectIsActiveServerRemoved } from '../../../selectors/serverSelectors';

/** Without its server, no profile can be built for the running tunnel. */
export function RemovedServerBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRemoved = useAppSelector(selectIsActiveServerRemoved);
  return (
    isRemoved && (
      <Banner
        tone="warning"
        message={t('vpn.removedServer')}
        actions={[
          {
            label: t('vpn.chooseServer'),
            onPress: () => navigation.navigate('ServerList'),
          },
        ]}
      />
    )
  );
}
