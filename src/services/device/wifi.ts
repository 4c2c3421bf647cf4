import NetInfo from '@react-native-community/netinfo';
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { deviceModule } from '../../../modules/device';
import type { LocationAccess, Wifi } from '../../types/platform';

/** Android reveals the network's name only with precise location, switched on. */
async function convertPermission({
  android,
  canAskAgain,
  granted,
}: LocationPermissionResponse): Promise<LocationAccess> {
  if (android?.accuracy !== 'fine') {
    // canAskAgain describes approximate location, so it stays true once that is granted.
    return canAskAgain && !granted ? 'denied' : 'blocked';
  }
  return (await hasServicesEnabledAsync()) ? 'granted' : 'servicesOff';
}

export function createWifi(): Wifi {
  // NetInfo's reachability check would contact a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getDetails: () => deviceModule.getWifiDetails(),
    getLocationAccess: () =>
      getForegroundPermissionsAsync().then(convertPermission),
    requestLocationAccess: () =>
      requestForegroundPermissionsAsync().then(convertPermission),
    addChangeListener: listener => NetInfo.addEventListener(listener),
  };
}
