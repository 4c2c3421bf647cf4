import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Overlay } from '../../src/components/Overlay';
import { showToast, ToastHost } from '../../src/components/Toast';
import { ServicesContext } from '../../src/contexts/ServicesContext';

jest.useFakeTimers();

function Page({ hasOverlay }) {
  return (
    <ServicesContext value={{ system: { isRightToLeft: () => false } }}>
      <SafeAreaProvider>
        <ToastHost />
        {hasOverlay && <Overlay alignment="center" onClose={() => {}} />}
      </SafeAreaProvider>
    </ServicesContext>
  );
}

async function showToastOverOverlay() {
  render(<Page hasOverlay />);
  await act(async () => showToast('success', 'Copied'));
}

test('a toast is shown inside an open Modal', async () => {
  await showToastOverOverlay();

  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByText('Copied')).toBeOnTheScreen();
});

test('a visible toast stays after its Modal closes', async () => {
  await showToastOverOverlay();

  screen.rerender(<Page hasOverlay={false} />);

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('an expired toast is not shown again when its Modal closes', async () => {
  await showToastOverOverlay();
  await act(() => jest.advanceTimersByTimeAsync(5000));

  screen.rerender(<Page hasOverlay={false} />);

  expect(screen.queryByText('Copied')).toBeNull();
});
