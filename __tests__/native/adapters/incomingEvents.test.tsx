import { expoModules } from '../support/nativeModules';

import { Linking } from 'react-native';

import { installGlobalErrorHandler } from '../../../src/services/device/fatalErrors';
import { system } from '../../../src/services/device/system';

const { getSharedPayloads, clearSharedPayloads } = expoModules.ExpoSharing;

function shareText(value) {
  getSharedPayloads.mockReturnValue([{ value }]);
  clearSharedPayloads.mockImplementation(() =>
    getSharedPayloads.mockReturnValue([]),
  );
}

const emitUrl = url => Linking.addEventListener.mock.lastCall[1]({ url });

test('text that launched the app is delivered once', () => {
  const listener = jest.fn();
  shareText('first');

  system.addSharedTextListener(listener);
  emitUrl('homeport://vpn');

  expect(listener.mock.calls).toEqual([['first']]);
});

test('text that is shared with the running app is delivered', () => {
  const listener = jest.fn();
  system.addSharedTextListener(listener);

  shareText('second');
  emitUrl('homeport://expo-sharing');

  expect(listener.mock.calls).toEqual([['second']]);
});

test.each([true, false])(
  'an error with isFatal %s reaches React Native as non-fatal',
  isFatal => {
    const [reportError, listener] = [jest.fn(), jest.fn()];
    ErrorUtils.setGlobalHandler(reportError);
    installGlobalErrorHandler();
    system.addFatalErrorListener(listener);
    const error = new Error('uncaught');

    ErrorUtils.getGlobalHandler()(error, isFatal);

    expect(reportError.mock.calls).toEqual([[error, false]]);
    expect(listener).toHaveBeenCalledTimes(isFatal ? 1 : 0);
  },
);
