import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { NativeCore, Unsubscribe } from './nativeCore';
import type { DnsProvider, ProbeHost } from './profile';

/** The subset of async-storage that the app uses. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** Small secrets in the device keystore. */
export interface SecureStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  delete: (key: string) => Promise<void>;
}

/** AES-256-GCM. Keys, salts and ciphertexts are base64. */
export interface Cipher {
  generateKey: () => string;
  generateUuid: () => string;
  /** HMAC-SHA-256 in hex. */
  computeHmac: (key: string, text: string) => string;
  deriveKey: (passphrase: string, salt: string) => Promise<string>;
  encryptText: (key: string, plaintext: string) => string;
  /** Throws when `key` is wrong or `ciphertext` was modified. */
  decryptText: (key: string, ciphertext: string) => string;
}

export interface Clipboard {
  getText: () => Promise<string>;
  setText: (text: string) => Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Present when the file is an image. */
  imageUri?: string;
  readText: () => Promise<string>;
}

export interface FileExchange {
  /** Resolves to null when the user cancels. */
  pickFile: (mimeType?: string) => Promise<PickedFile | null>;
  shareFile: (name: string, text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  onScan: (text: string) => void;
}

export interface Camera {
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. Calls `onScan` for every frame that holds a QR code. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** Resolves to the text of each QR code in the image. It needs no permission. */
  scanImage: (imageUri: string) => Promise<string[]>;
}

export interface Notifications {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Without this permission, Android can delay the expiry reminder. */
  hasExactAlarmPermission: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;
}

export interface InstalledApp {
  packageName: string;
  name: string;
  isSystem: boolean;
}

export interface InstalledApps {
  /** False while the system has a permission for listing apps, and it is not granted. */
  hasAccess: () => Promise<boolean>;
  requestAccess: () => Promise<boolean>;
  /** Lists the apps that may use the network, without Homeport itself. */
  listApps: () => Promise<InstalledApp[]>;
  getIconUri: (packageName: string) => Promise<string | null>;
}

/** Values as Android reports them, its placeholders included. */
export interface RawWifiDetails {
  ssid: string | null;
  bssid: string | null;
  rssi: number;
  linkSpeedMbps: number;
  frequencyMhz: number;
  localAddresses: string[];
  gateway: string | null;
}

export type LocationAccess = 'granted' | 'denied' | 'blocked' | 'servicesOff';

export interface Wifi {
  /** Resolves to null when the phone is not on WiFi. */
  getDetails: () => Promise<RawWifiDetails | null>;
  /** `blocked` means that only the system settings can grant the permission. */
  getLocationAccess: () => Promise<LocationAccess>;
  requestLocationAccess: () => Promise<LocationAccess>;
  addChangeListener: (listener: () => void) => Unsubscribe;
}

export type SettingsPage =
  'vpn' | 'network' | 'location' | 'battery' | 'date' | 'app';

export interface System {
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => string[];
  /** The direction of the running layout. */
  isRightToLeft: () => boolean;
  /** Takes effect after `restartApp`. */
  setRightToLeft: (isRightToLeft: boolean) => void;
  restartApp: () => Promise<void>;
  openSettings: (page: SettingsPage) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Shows the date dialog, then the time dialog. Resolves to null on cancel. */
  pickDateTime: (initialTimeMs: number) => Promise<number | null>;
  /** The link that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  addUrlListener: (listener: (url: string) => void) => Unsubscribe;
  /** `listener` also receives the text that launched the app, if any. */
  addSharedTextListener: (listener: (text: string) => void) => Unsubscribe;
  /** `listener` is called after an uncaught error in a handler or a timer. */
  addFatalErrorListener: (listener: () => void) => Unsubscribe;
}

/** What an entry point supplies: the phone's own services, or stand-ins. */
export interface Platform {
  nativeCore: NativeCore;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  cipher: Cipher;
  /** Follows the system's routes, so it uses the tunnel while one is open. */
  http: AxiosInstance;
  defaultBackendUrl: string;
  dnsProviders: DnsProvider[];
  /** Replaces the core's default probe hosts. */
  probeHosts?: ProbeHost[];
  clipboard: Clipboard;
  files: FileExchange;
  camera: Camera;
  notifications: Notifications;
  installedApps: InstalledApps;
  wifi: Wifi;
  system: System;
}
