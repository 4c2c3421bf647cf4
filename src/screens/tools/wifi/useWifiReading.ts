import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useSave } from '../../../hooks/useSave';
import { normalizeWifiDetails } from '../../../lib/diagnostics/wifiDetails';
import { createSerialQueue } from '../../../lib/serialQueue';
import { addResult } from '../../../reducers/history/historyThunks';
import type { Platform } from '../../../types/platform';
import type { ToolResult } from '../../../types/toolResult';

export type WifiReading =
  ToolResult<'wifi'> | 'loading' | 'disconnected' | 'failed';

async function readWifi({ wifi, cipher }: Platform): Promise<WifiReading> {
  const [details, locationAccess] = await Promise.all([
    wifi.getDetails(),
    wifi.getLocationAccess(),
  ]);
  if (!details) {
    return 'disconnected';
  }
  return {
    id: cipher.generateUuid(),
    tool: 'wifi',
    target: '',
    createdAt: new Date().toISOString(),
    // A reading sends no traffic, so it has no route to show.
    route: 'direct',
    wasVpnOn: false,
    payload: normalizeWifiDetails(details, locationAccess),
  };
}

/** Follows the WiFi connection, and saves the first reading of each SSID. */
export function useWifiReading(): {
  reading: WifiReading;
  refreshReading: () => Promise<void>;
} {
  const services = useServices();
  const save = useSave();
  const [reading, setReading] = useState<WifiReading>('loading');
  const [enqueueRead] = useState(createSerialQueue);
  const savedSsids = useRef(new Set<string | null>());

  async function refreshReading(): Promise<void> {
    const latest = await enqueueRead(() => readWifi(services)).catch(
      () => 'failed' as const,
    );
    setReading(latest);
    if (
      typeof latest === 'object' &&
      !savedSsids.current.has(latest.payload.ssid)
    ) {
      savedSsids.current.add(latest.payload.ssid);
      await save(addResult(latest));
    }
  }

  const handleWifiChange = useEffectEvent(() => void refreshReading());
  useEffect(
    () => services.wifi.addChangeListener(() => handleWifiChange()),
    [services],
  );
  useForegroundEffect(() => void refreshReading());

  return { reading, refreshReading };
}
