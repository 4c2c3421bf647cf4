import { isRightToLeftLanguage, resolveLanguage } from '../../lib/language';
import { activateLanguage } from '../../services/i18n';
import { SETTINGS_DOCUMENT } from '../../services/storage/documentFormats';
import type { AppThunk } from '../../store';
import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '../../types/settings';
import { applyProfile } from '../session/profileThunks';
import { setSettings } from './settingsSlice';

/** Applying a profile can reconnect, and these settings do not affect traffic. */
const NON_SESSION_SETTINGS = [
  'connectAfterRestart',
  'exactAlarmHint',
  'killSwitchHint',
  'reminderMinutes',
];

/** A null `preferredLanguage` selects the phone's language. */
export function applyLanguage(preferredLanguage: string | null): AppThunk {
  return (_dispatch, _getState, { i18n, system }) => {
    const language = resolveLanguage(
      preferredLanguage ? [preferredLanguage] : system.getLanguageTags(),
    );
    return activateLanguage(i18n, language);
  };
}

/** Makes `settings`, which are already stored, the current ones. */
export function activateSettings(settings: Settings): AppThunk {
  return async (dispatch, getState, { i18n, system }) => {
    const { language } = settings.preferences;
    if (language !== getState().settings.preferences.language) {
      await dispatch(applyLanguage(language));
    }
    system.setRightToLeft(isRightToLeftLanguage(i18n.language));
    dispatch(setSettings(settings));
  };
}

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { documents }) => {
    const settings = await documents.readDocument(SETTINGS_DOCUMENT, value =>
      settingsSchema.parse(value),
    );
    await dispatch(activateSettings(settings ?? DEFAULT_SETTINGS));
  };
}

/** Stores `changes`, then applies them to a running session that they concern. */
export function updateSettings<Section extends keyof Settings>(
  section: Section,
  changes: Partial<Settings[Section]>,
): AppThunk {
  return async (dispatch, getState, { documents, runTransaction }) => {
    await runTransaction(async () => {
      const current = getState().settings;
      const settings = {
        ...current,
        [section]: { ...current[section], ...changes },
      };
      await documents.writeDocuments({ [SETTINGS_DOCUMENT]: settings });
      await dispatch(activateSettings(settings));
    });
    const activeSection =
      getState().session.snapshot.mode === 'control' ? 'control' : 'vpn';
    const affectsSession = Object.keys(changes).some(
      name => !NON_SESSION_SETTINGS.includes(name),
    );
    if (section === activeSection && affectsSession) {
      await dispatch(applyProfile());
    }
  };
}
