import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { RingGauge } from '../../../components/RingGauge';
import {
  getBandGhz,
  getSignalFraction,
  getSignalQuality,
} from '../../../lib/diagnostics/wifiDetails';
import { MISSING_VALUE } from '../../../lib/format/formatter';
import { LARGE_FONT_SCALE } from '../../../theme/tokens';
import type { WifiPayload } from '../../../types/toolResult';
import { BAND_TONES } from '../common/bandTones';
import { FieldGroup } from '../common/FieldGroup';
import {
  type Field,
  joinParts,
  type Presenter,
  type ResultViewProps,
  type TextContext,
  useTextContext,
} from '../common/presenter';

function formatUnit(
  unit: 'dbm' | 'megahertz' | 'gigahertz',
  value: number | null | undefined,
  { t }: TextContext,
): string {
  return typeof value === 'number'
    ? t(`wifi.${unit}`, { value, useGrouping: false })
    : MISSING_VALUE;
}

function listFields(wifi: WifiPayload, text: TextContext): Field[] {
  const { t, formatMbps } = text;
  const { frequencyMhz } = wifi;
  const hasLocation = wifi.locationAccess === 'granted';
  const bandGhz = frequencyMhz === null ? null : getBandGhz(frequencyMhz);
  return [
    {
      label: t('wifi.ssid'),
      value:
        wifi.ssid ??
        (hasLocation ? MISSING_VALUE : t('wifi.nameNeedsLocation')),
    },
    {
      label: t('wifi.bssid'),
      value:
        wifi.bssid ?? (hasLocation ? MISSING_VALUE : t('wifi.needsLocation')),
      isLeftToRight: wifi.bssid !== null,
    },
    { label: t('wifi.signal'), value: formatUnit('dbm', wifi.rssi, text) },
    { label: t('wifi.linkSpeed'), value: formatMbps(wifi.linkSpeedMbps) },
    {
      label: t('wifi.frequency'),
      value: formatUnit('megahertz', frequencyMhz, text),
    },
    { label: t('wifi.band'), value: formatUnit('gigahertz', bandGhz, text) },
    {
      label: t('wifi.localIp'),
      value: wifi.localAddresses.join(', ') || MISSING_VALUE,
      isLeftToRight: true,
    },
    {
      label: t('wifi.gateway'),
      value: wifi.gateway ?? MISSING_VALUE,
      isLeftToRight: true,
    },
  ];
}

function SignalGauge({ rssi }: { rssi: number }): ReactNode {
  const text = useTextContext();
  const { t } = text;
  const quality = getSignalQuality(rssi);
  const tone = BAND_TONES[quality];
  const strength = formatUnit('dbm', rssi, text);
  return (
    <>
      <RingGauge
        fraction={getSignalFraction(rssi)}
        color={tone}
        accessibilityLabel={joinParts(t('wifi.signal'), strength)}
      >
        <Icon name="wifi" size={28} color={tone} />
        <AppText
          variant="chip"
          isCentered
          isTabular
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {strength}
        </AppText>
      </RingGauge>
      <Badge isCentered tone={tone} label={t(`diagnose.bands.${quality}`)} />
    </>
  );
}

function WifiResult({ payload }: ResultViewProps<WifiPayload>): ReactNode {
  const text = useTextContext();
  return (
    <>
      {payload.rssi !== null && <SignalGauge rssi={payload.rssi} />}
      <FieldGroup fields={listFields(payload, text)} />
    </>
  );
}

export const wifiPresenter: Presenter<WifiPayload> = {
  ResultView: WifiResult,
  formatSummary: ({ ssid, rssi }, text) =>
    joinParts(ssid, formatUnit('dbm', rssi, text)),
  listReportLines: listFields,
};
