import {
  getBandGhz,
  normalizeWifiDetails,
} from '../../../src/lib/diagnostics/wifiDetails';

const PLACEHOLDERS = {
  ssid: '<unknown ssid>',
  bssid: '02:00:00:00:00:00',
  rssi: -127,
  linkSpeedMbps: -1,
  frequencyMhz: -1,
};

test.each(Object.keys(PLACEHOLDERS))(
  "Android's placeholder for %s becomes null",
  field => {
    expect(normalizeWifiDetails(PLACEHOLDERS, 'denied')[field]).toBeNull();
  },
);

test.each([
  ['"Home"', 'Home'],
  ['""Home""', '"Home"'],
  ['"<unknown ssid>"', '<unknown ssid>'],
  ['c4e3bac3', 'c4e3bac3'],
])('the SSID %s is shown as %s', (ssid, expected) => {
  expect(normalizeWifiDetails({ ...PLACEHOLDERS, ssid }, 'granted').ssid).toBe(
    expected,
  );
});

test.each([
  [2400, 2.4],
  [2500, 2.4],
  [4900, 5],
  [5924, 5],
  [5925, 6],
  [7125, 6],
  [58320, undefined],
])('%d MHz is in the band %s', (frequencyMhz, expected) => {
  expect(getBandGhz(frequencyMhz)).toBe(expected);
});
