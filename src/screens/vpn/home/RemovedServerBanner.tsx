import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { selectIsAutomatic } from '../../../selectors/groupSelectors';
import { selectIsActiveServerRemoved } from '../../../selectors/serverSelectors';

/** Without its server, only Automatic can build a profile for the running tunnel. */
export function RemovedServerBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRemoved = useAppSelector(selectIsActiveServerRemoved);
  const isAutomatic = useAppSelector(selectIsAutomatic);
  return (
    isRemoved && (
      <Banner
        tone="warning"
        message={
          isAutomatic ? t('automatic.removedServer') : t('vpn.removedServer')
        }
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
