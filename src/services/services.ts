import type { AxiosInstance } from 'axios';
import type { i18n } from 'i18next';

import { createSerialQueue, type SerialQueue } from '../lib/serialQueue';
import type { Platform } from '../types/platform';
import { type BackendClient, createBackendClient } from './backendClient';
import { createCoreEvents } from './coreEvents';
import { createDirectHttp } from './directHttp';
import { createI18n } from './i18n';
import { createProbeRunner, type ProbeRunner } from './probeRunner';
import { validateDocument } from './storage/documentFormats';
import {
  createDocumentStore,
  type DocumentStore,
} from './storage/documentStore';
import { createTunnelEngine, type TunnelEngine } from './tunnelEngine';

/** The platform, and the portable services that are built on it. */
export interface Services extends Platform {
  tunnel: TunnelEngine;
  probes: ProbeRunner;
  directHttp: AxiosInstance;
  backend: BackendClient;
  documents: DocumentStore;
  /** Serialises each sequence of reading state, writing it and dispatching it. */
  runTransaction: SerialQueue;
  i18n: i18n;
}

export function createServices(platform: Platform): Services {
  const { nativeCore, cipher } = platform;
  const events = createCoreEvents(nativeCore);
  const probes = createProbeRunner(nativeCore, events, cipher.generateUuid);
  const directHttp = createDirectHttp(probes);
  const tunnel = createTunnelEngine(nativeCore, events);
  return {
    ...platform,
    tunnel,
    probes,
    directHttp,
    backend: createBackendClient(platform.http, directHttp),
    documents: createDocumentStore(platform, validateDocument),
    runTransaction: createSerialQueue(),
    i18n: createI18n(),
  };
}
