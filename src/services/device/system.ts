import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { reloadAppAsync } from 'expo';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { version } from '../../../package.json';
import { APP_LINKS } from '../../constants/app';
import { REGISTERED_SCHEMES } from '../../lib/import/links/schemes';
import type { System } from '../../types/platform';
import { addFatalErrorListener } from './fatalErrors';
import { addSharedTextListener } from './sharedText';

const SETTINGS_ACTIONS = {
  vpn: 'android.settings.VPN_SETTINGS',
  network: 'android.settings.WIRELESS_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  date: 'android.settings.DATE_SETTINGS',
};

/** Some vendors remove a settings page, and the main page is then the nearest. */
function openSystemSettings(action: string): Promise<void> {
  return Linking.sendIntent(action).catch(() =>
    Linking.sendIntent('android.settings.SETTINGS'),
  );
}

function openPicker(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

async function pickDateTime(initialTimeMs: number): Promise<number | null> {
  const date = await openPicker('date', new Date(initialTimeMs));
  const dateTime = date && (await openPicker('time', date));
  return dateTime?.getTime() ?? null;
}

function isSupportedUrl(url: string): boolean {
  return (
    Object.values(APP_LINKS).includes(url) ||
    REGISTERED_SCHEMES.some(scheme => url.startsWith(`${scheme}:`))
  );
}

/**
 * Unlike Linking.getInitialURL, this also finds a link that arrived while the
 * app was loading, and does not repeat it after `restartApp`.
 */
function takePendingUrl(): string | null {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url && isSupportedUrl(url) ? url : null;
}

export const system: System = {
  appVersion: version,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft: isRightToLeft => {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  restartApp: () => reloadAppAsync(),
  openSettings: page =>
    page === 'app'
      ? Linking.openSettings()
      : openSystemSettings(SETTINGS_ACTIONS[page]),
  openUrl: async url => {
    await Linking.openURL(url);
  },
  pickDateTime,
  getInitialUrl: () => Promise.resolve(takePendingUrl()),
  addUrlListener: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      if (isSupportedUrl(url)) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
  addSharedTextListener,
  addFatalErrorListener,
};
