import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PrivateDnsBanner } from '../../components/PrivateDnsBanner';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../contexts/ServicesContext';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { updateSettings } from '../../reducers/settings/settingsThunks';
import {
  selectHasNetwork,
  selectSession,
} from '../../selectors/sessionSelectors';
import { selectControlSettings } from '../../selectors/settingsSelectors';
import { DNS_CHOICES, type DnsChoice } from '../../types/settings';
import { CustomDnsSheet } from './CustomDnsSheet';

export function GamingDnsSettings(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dnsProviders } = useServices();
  const save = useSave();
  const { dnsProvider, customDns } = useAppSelector(selectControlSettings);
  const session = useAppSelector(selectSession);
  const hasNetwork = useAppSelector(selectHasNetwork);
  const [openSheet, setOpenSheet] = useState<'providers' | 'custom' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const resolver = session.mode === 'control' ? session.resolver : undefined;
  const isForwarding =
    session.mode === 'control' && session.state === 'connected' && hasNetwork;
  const isMeasuring = dnsProvider === 'auto' && isForwarding && !resolver;

  function getChoiceName(choice: string): string {
    if (choice === 'custom' || choice === 'auto') {
      return t(`control.${choice}`);
    }
    return dnsProviders.find(({ id }) => id === choice)?.name ?? choice;
  }

  function describeChoice(): string {
    if (dnsProvider === 'auto' && resolver) {
      return t('control.autoChoice', { name: getChoiceName(resolver.id) });
    }
    return dnsProvider === 'custom' ? customDns : getChoiceName(dnsProvider);
  }

  async function selectChoice(choice: DnsChoice): Promise<void> {
    if (choice === 'custom') {
      setOpenSheet('custom');
      return;
    }
    closeSheet();
    await save(updateSettings('control', { dnsProvider: choice }));
  }

  return (
    <>
      <ListGroup title={t('control.gamingDns')} note={t('control.dnsNote')}>
        <ListRow
          icon="sports-esports"
          title={t('control.provider')}
          note={describeChoice()}
          isNoteLeftToRight={dnsProvider === 'custom'}
          trailing={
            isMeasuring ? (
              <ActivityIndicator color={colors.primary} />
            ) : undefined
          }
          onPress={() => setOpenSheet('providers')}
        />
      </ListGroup>
      {resolver?.isEncrypted === false && (
        <Banner
          tone="warning"
          message={
            dnsProvider === 'custom'
              ? t('control.customUnencrypted')
              : t('control.unencrypted')
          }
        />
      )}
      <PrivateDnsBanner />
      {openSheet === 'providers' && (
        <Sheet title={t('control.provider')} onClose={closeSheet}>
          <ListGroup note={t('control.providerNote')}>
            {DNS_CHOICES.map(choice => (
              <RadioRow
                key={choice}
                title={getChoiceName(choice)}
                isSelected={choice === dnsProvider}
                onPress={() => selectChoice(choice)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
      {openSheet === 'custom' && (
        <CustomDnsSheet initialText={customDns} onClose={closeSheet} />
      )}
    </>
  );
}
