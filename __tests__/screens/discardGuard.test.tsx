import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

async function revertCountry({ press }) {
  await press('VPN settings');
  await press(/^Routing rules/);
  await press(/^Local sites go direct/, 'switch');
  await press('Iran', 'checkbox');
  await press('Iran', 'checkbox');
}

async function revertStrategy({ press, enterText }) {
  await press('VPN settings');
  await press(/Filtered networks/);
  await press(/Split into TLS records/, 'radio');
  await enterText('Piece size in bytes', '8');
  await press(/^Automatic/, 'radio');
}

async function revertProtocol({ press }) {
  await press('Add');
  await press(/^Manual/);
  await press('SSH', 'radio');
  await press('VLESS', 'radio');
}

async function revertOtherProtocolField({ press, enterText }) {
  await press('Add');
  await press(/^Manual/);
  await press('SSH', 'radio');
  await enterText('User', 'sam');
  await enterText('User', '');
  await press('VLESS', 'radio');
}

test.each([
  ['a country', revertCountry],
  ['the strategy', revertStrategy],
  ['the protocol', revertProtocol],
  ['a field of another protocol', revertOtherProtocolField],
])(
  'a reverted change of %s leaves nothing to discard',
  async (_subject, revertChange) => {
    const app = await renderApp();
    await revertChange(app);

    await app.press('Back');

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  },
);
