import type { InstalledApp, InstalledApps } from '../../src/types/platform';
import type { Simulation } from './simulation';

const USER_APP_NAMES = [
  'Browser',
  'Bank',
  'Chat',
  'Mail',
  'Maps',
  'Music',
  'Racing Game',
  'Video',
  'Weather',
];
const SYSTEM_APP_NAMES = ['App Store', 'Downloads'];

function createApp(name: string, isSystem: boolean): InstalledApp {
  return {
    name,
    isSystem,
    packageName: `com.example.${name.toLowerCase().replace(' ', '')}`,
  };
}

export function createFakeApps(simulation: Simulation): InstalledApps {
  const hasAccess = (): Promise<boolean> =>
    Promise.resolve(!simulation.getOptions().isAppListDenied);
  return {
    hasAccess,
    requestAccess: hasAccess,
    listApps: async () => {
      await simulation.waitFor(400);
      if (simulation.getOptions().isAppListDenied) {
        return [];
      }
      return [
        ...USER_APP_NAMES.map(name => createApp(name, false)),
        ...SYSTEM_APP_NAMES.map(name => createApp(name, true)),
      ];
    },
    getIconUri: () => Promise.resolve(null),
  };
}
