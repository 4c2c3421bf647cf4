import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { METRO_ENVIRONMENT, METRO_PORT } from '../metroSettings';

const MAX_POLL_COUNT = 120;

export const METRO_URL = `http://localhost:${METRO_PORT}`;

function isMetroRunning(): Promise<boolean> {
  return fetch(`${METRO_URL}/status`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts Metro unless `npm run dev` has. Returns a function that stops it. */
export async function startMetro(): Promise<() => void> {
  if (await isMetroRunning()) {
    return () => {};
  }
  const metro = spawn(
    'expo',
    ['start', 'dev', '--localhost', '--port', String(METRO_PORT)],
    { env: { ...process.env, ...METRO_ENVIRONMENT }, stdio: 'ignore' },
  );
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await isMetroRunning()) {
      return () => void metro.kill();
    }
    await setTimeout(500);
  }
  metro.kill();
  throw new Error(`Metro did not answer on port ${METRO_PORT}`);
}
