import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

test.each([
  [40, true],
  [160, false],
])(
  'after a drag of %d dp, a sheet is open: %s',
  async (translationY, isOpen) => {
    const { press } = await renderApp();
    await press(/About/, 'tab');
    await press(/Language/);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { translationY, velocityY: 0 },
      ]),
    );

    expect(screen.queryByText('Deutsch') !== null).toBe(isOpen);
  },
);
