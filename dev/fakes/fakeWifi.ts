import type { RawWifiDetails, Wifi } from '../../src/types/platform';
import type { Simulation } from './simulation';

export function createFakeWifi(simulation: Simulation): Wifi {
  function getDetails(): RawWifiDetails | null {
    const { isOffline, isMetered, locationAccess } = simulation.getOptions();
    if (isOffline || isMetered) {
      return null;
    }
    const hasLocation = locationAccess === 'granted';
    return {
      ssid: hasLocation ? '"Harbour 5G"' : '<unknown ssid>',
      bssid: hasLocation ? '00:00:5e:00:53:2a' : '02:00:00:00:00:00',
      rssi: -58,
      linkSpeedMbps: 866,
      frequencyMhz: 5180,
      localAddresses: ['192.168.1.23'],
      gateway: '192.168.1.1',
    };
  }

  return {
    getDetails: () => Promise.resolve(getDetails()),
    getLocationAccess: () =>
      Promise.resolve(simulation.getOptions().locationAccess),
    requestLocationAccess: () => {
      if (simulation.getOptions().locationAccess === 'denied') {
        simulation.setOptions({ locationAccess: 'granted' });
      }
      return Promise.resolve(simulation.getOptions().locationAccess);
    },
    addChangeListener: simulation.subscribe,
  };
}
