export const METRO_PORT = 8081;

/** Lets Expo start without prompts, downloads or telemetry. */
export const METRO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
