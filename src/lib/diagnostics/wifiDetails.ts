import type { LocationAccess, RawWifiDetails } from '../../types/platform';
import type { WifiPayload } from '../../types/toolResult';

const UNKNOWN_SSID = '<unknown ssid>';
const UNKNOWN_BSSID = '02:00:00:00:00:00';
const UNKNOWN_RSSI = -127;

const MIN_RSSI = -100;
const MAX_RSSI = -40;
const MIN_GOOD_RSSI = -67;
const MIN_FAIR_RSSI = -77;

const BANDS = [
  { minMhz: 2400, maxMhz: 2500, ghz: 2.4 },
  { minMhz: 4900, maxMhz: 5924, ghz: 5 },
  { minMhz: 5925, maxMhz: 7125, ghz: 6 },
];

/** Replaces Android's placeholders with null, and unquotes the SSID. */
export function normalizeWifiDetails(
  details: RawWifiDetails,
  locationAccess: LocationAccess,
): WifiPayload {
  const { ssid, bssid, rssi, linkSpeedMbps, frequencyMhz } = details;
  return {
    ...details,
    locationAccess,
    ssid: ssid && ssid !== UNKNOWN_SSID ? ssid.replace(/^"(.*)"$/, '$1') : null,
    bssid: bssid === UNKNOWN_BSSID ? null : bssid,
    rssi: rssi > UNKNOWN_RSSI ? rssi : null,
    linkSpeedMbps: linkSpeedMbps > 0 ? linkSpeedMbps : null,
    frequencyMhz: frequencyMhz > 0 ? frequencyMhz : null,
  };
}

export function getBandGhz(frequencyMhz: number): number | undefined {
  return BANDS.find(
    ({ minMhz, maxMhz }) => frequencyMhz >= minMhz && frequencyMhz <= maxMhz,
  )?.ghz;
}

export function getSignalQuality(rssi: number): 'good' | 'fair' | 'poor' {
  if (rssi >= MIN_GOOD_RSSI) {
    return 'good';
  }
  return rssi >= MIN_FAIR_RSSI ? 'fair' : 'poor';
}

/** Returns 0 at MIN_RSSI and 1 at MAX_RSSI. */
export function getSignalFraction(rssi: number): number {
  return (rssi - MIN_RSSI) / (MAX_RSSI - MIN_RSSI);
}
