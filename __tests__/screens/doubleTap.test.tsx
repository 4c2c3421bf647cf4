import { screen } from '@testing-library/react-native';

import { openFakeTool } from '../support/openTool';
import { renderApp } from '../support/renderApp';
import { renderWithServer } from '../support/sessionFixtures';

jest.useFakeTimers();

async function pressTwice({ press, user }, name, role = 'button') {
  await press(name, role);
  await user.press(screen.getByRole(role, { name }));
}

test('a double tap on Connect connects', async () => {
  const app = await renderWithServer();

  await pressTwice(app, /^(Connect|Disconnect)$/);

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('a double tap on the switch turns Control on', async () => {
  const app = await renderApp();
  await app.press(/Control/, 'tab');

  await pressTwice(app, /Control is/, 'switch');

  expect(await screen.findByText('Control is on')).toBeOnTheScreen();
});

test('a double tap on Stop starts no new Speed Test', async () => {
  const app = await openFakeTool('Speed Test');
  const startProbe = jest
    .spyOn(app.platform.nativeCore, 'startProbe')
    .mockResolvedValue();
  await app.press('Start');

  await pressTwice(app, /^(Stop|Test again)$/);

  expect(screen.getByText(/^Stopped/)).toBeOnTheScreen();
  expect(startProbe).toHaveBeenCalledTimes(1);
});
