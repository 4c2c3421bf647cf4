import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useLockdownState } from '../../../hooks/useLockdownState';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { updateSettings } from '../../../reducers/settings/settingsThunks';
import { selectTunnelState } from '../../../selectors/sessionSelectors';
import { selectVpnSettings } from '../../../selectors/settingsSelectors';
import { KillSwitchSheet } from '../settings/KillSwitchSheet';

export function KillSwitchHint(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const lockdownState = useLockdownState();
  const { killSwitchHint } = useAppSelector(selectVpnSettings);
  const isConnected = useAppSelector(selectTunnelState) === 'connected';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!killSwitchHint || !isConnected || lockdownState !== 'off') {
    return null;
  }
  return (
    <>
      <Banner
        tone="primary"
        message={t('vpn.killSwitchHint')}
        actions={[
          {
            label: t('vpn.dismiss'),
            onPress: () =>
              save(updateSettings('vpn', { killSwitchHint: false })),
          },
          { label: t('vpn.setUp'), onPress: () => setIsSheetOpen(true) },
        ]}
      />
      {isSheetOpen && <KillSwitchSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
