import AsyncStorage from '@react-native-async-storage/async-storage';

import { DNS_PROVIDERS } from '../../constants/dnsProviders';
import { createServices, type Services } from '../services';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { cipher, secureStore } from './encryption';
import { createFileExchange } from './files';
import { http } from './http';
import { installedApps } from './installedApps';
import { nativeCore } from './nativeCore';
import { createNotifications } from './notifications';
import { system } from './system';
import { createWifi } from './wifi';

function getDefaultBackendUrl(): string {
  const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (!backendUrl) {
    throw new Error('EXPO_PUBLIC_BACKEND_URL was not set for this bundle');
  }
  return backendUrl.replace(/\/+$/, '');
}

export function createDeviceServices(): Services {
  return createServices({
    nativeCore,
    keyValueStore: AsyncStorage,
    secureStore,
    cipher,
    http,
    defaultBackendUrl: getDefaultBackendUrl(),
    dnsProviders: DNS_PROVIDERS,
    clipboard,
    files: createFileExchange(),
    camera,
    notifications: createNotifications(),
    installedApps,
    wifi: createWifi(),
    system,
  });
}
