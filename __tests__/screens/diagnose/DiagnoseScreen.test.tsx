import { screen } from '@testing-library/react-native';

import { openFakeTool } from '../../support/openTool';

test('a healthy run shows its score and checks, and is saved', async () => {
  const app = await openFakeTool('Diagnose');

  await app.press('Check my connection');

  expect(await screen.findByLabelText('Score 100 of 100')).toBeOnTheScreen();
  expect(screen.getByText('203.0.113.7')).toBeOnTheScreen();
  expect(screen.getByText('Ping, 0% loss')).toBeOnTheScreen();
  expect(await app.readHistory()).toMatchObject([
    { payload: { verdict: { band: 'good', message: 'none' } } },
  ]);
});

test('an offline run scores 0 and is saved', async () => {
  const app = await openFakeTool('Diagnose', { isOffline: true });

  await app.press('Check my connection');

  expect(await screen.findByText('No internet connection')).toBeOnTheScreen();
  expect(await app.readHistory()).toMatchObject([
    { payload: { verdict: { score: 0, band: 'offline' } } },
  ]);
});

test('a slow backend fails only the IP row, and the run is not saved', async () => {
  const app = await openFakeTool('Diagnose', { backendMode: 'delayed' });

  await app.press('Check my connection');

  expect(await screen.findByText(/^The internet works/)).toBeOnTheScreen();
  expect(screen.getAllByText('Failed')).toHaveLength(1);
  expect(screen.getByText('21 ms')).toBeOnTheScreen();
  expect(await app.readHistory()).toEqual([]);
});

test('a working connection is not shown as offline while the backend is down', async () => {
  const app = await openFakeTool('Diagnose', { backendMode: 'refused' });

  await app.press('Check my connection');
  await screen.findByText(/^The internet works/);

  expect(screen.getByText('No score')).toBeOnTheScreen();
  expect(screen.queryByText(/^(0|Offline)$/)).toBeNull();
});
