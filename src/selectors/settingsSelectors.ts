import type { RootState } from '../store';
import type {
  ControlSettings,
  Preferences,
  VpnSettings,
} from '../types/settings';

export function selectVpnSettings(state: RootState): VpnSettings {
  return state.settings.vpn;
}

export function selectControlSettings(state: RootState): ControlSettings {
  return state.settings.control;
}

export function selectPreferences(state: RootState): Preferences {
  return state.settings.preferences;
}

export function selectBackendUrl(
  state: RootState,
  defaultBackendUrl: string,
): string {
  return state.settings.preferences.backendUrl ?? defaultBackendUrl;
}
