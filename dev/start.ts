import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';

import { METRO_ENVIRONMENT, METRO_PORT } from './metroSettings';

const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address ??
  '127.0.0.1';

console.log(`
Homeport dev entry. Its tunnel is simulated; "npm run android" builds the real one.

  Phone on this WiFi   Open exp://${lanAddress}:${METRO_PORT} in Expo Go for SDK 57
  Phone on USB         adb reverse tcp:${METRO_PORT} tcp:${METRO_PORT} && adb reverse tcp:8080 tcp:8080,
                       then open exp://127.0.0.1:${METRO_PORT}
  Browser preview      http://localhost:${METRO_PORT}
`);

concurrently(
  [
    {
      name: 'backend',
      command: 'tsx watch --clear-screen=false server/main.ts',
      env: { HOST: process.env.HOST ?? '0.0.0.0' },
    },
    {
      name: 'metro',
      command: `expo start dev --go --port ${METRO_PORT}`,
      env: METRO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => {
  process.exitCode = 1;
});
