import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

async function renderOnPersianPhone({ isRightToLeft }) {
  const { platform, unmount } = await renderApp();
  unmount();
  platform.system.getLanguageTags = () => ['fa-IR'];
  platform.system.isRightToLeft = () => isRightToLeft;
  return renderApp({ platform });
}

test('a start in the wrong direction offers a restart', async () => {
  const { platform, services, pressInDialog } = await renderOnPersianPhone({
    isRightToLeft: false,
  });
  const restartApp = jest.spyOn(platform.system, 'restartApp');

  await pressInDialog(services.i18n.t('common.restart'));

  expect(restartApp).toHaveBeenCalledTimes(1);
});

test('a start in the right direction asks nothing', async () => {
  await renderOnPersianPhone({ isRightToLeft: true });

  expect(screen.queryByTestId('dialog')).toBeNull();
});

test.each([
  ['Restart', 'fa', 1],
  ['Cancel', null, 0],
])(
  '%s after choosing Persian leaves the language %s',
  async (answer, expectedLanguage, expectedRestartCount) => {
    const { platform, store, press, pressInDialog } = await renderApp();
    const restartApp = jest.spyOn(platform.system, 'restartApp');
    await press(/About/, 'tab');
    await press(/Language/);
    await press('فارسی', 'radio');

    await pressInDialog(answer);

    await waitFor(() =>
      expect(restartApp).toHaveBeenCalledTimes(expectedRestartCount),
    );
    expect(store.getState().settings.preferences.language).toBe(
      expectedLanguage,
    );
  },
);
