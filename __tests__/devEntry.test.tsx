import { act, render, screen } from '@testing-library/react-native';

import { DevApp } from '../dev/DevApp';
import { updateSettings } from '../src/reducers/settings/settingsThunks';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

test('the dev entry keeps the chosen language across a reload', async () => {
  const { unmount } = render(<DevApp />);
  await screen.findByText('Simulated tunnel');
  await act(() =>
    globalThis.homeport.dispatch(
      updateSettings('preferences', { language: 'de' }),
    ),
  );
  unmount();

  render(<DevApp />);

  expect(await screen.findByText('Verbinden')).toBeOnTheScreen();
});
