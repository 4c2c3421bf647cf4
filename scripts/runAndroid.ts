import concurrently from 'concurrently';
import path from 'node:path';

const BACKEND_PORT = 8080;
const adbPath = path.join(process.env.ANDROID_HOME ?? '', 'platform-tools/adb');

concurrently(
  [
    {
      name: 'backend',
      command: 'tsx server/main.ts',
      env: { PORT: BACKEND_PORT },
    },
    {
      name: 'app',
      // `adb reverse` makes the phone's own port lead to the local backend.
      command: `"${adbPath}" reverse tcp:${BACKEND_PORT} tcp:${BACKEND_PORT} && expo run:android`,
      env: { EXPO_PUBLIC_BACKEND_URL: `http://127.0.0.1:${BACKEND_PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => {
  process.exitCode = 1;
});
