import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { ServicesContext } from '../../src/contexts/ServicesContext';

test.each([
  ['WHOIS · دامنه', '\u200fWHOIS · دامنه'],
  ['Frankfurt (2)', 'Frankfurt (2)'],
])('right-to-left layout marks only mixed text: %s', (text, expectedText) => {
  render(
    <ServicesContext value={{ system: { isRightToLeft: () => true } }}>
      <AppText>{text}</AppText>
    </ServicesContext>,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['2001:4860:4860::8888', '2001:db8::/32', '[2001:db8::1]:443'])(
  'right-to-left text keeps the IPv6 address %s in order',
  address => {
    render(
      <ServicesContext value={{ system: { isRightToLeft: () => true } }}>
        <AppText>{`لم يستجب ${address}.`}</AppText>
      </ServicesContext>,
    );

    expect(
      screen.getByText(`لم يستجب \u2066${address}\u2069.`),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['a name', 'متصل به Net::Frankfurt', {}],
  ['a name of hexadecimal letters', 'متصل به DE::Berlin', {}],
  ['a URL', 'لم يستجب https://[2001:db8::1]:443', {}],
  ['selectable text', 'Use 2001:db8::1', { selectable: true }],
])('right-to-left layout inserts no mark into %s', (_title, text, props) => {
  render(
    <ServicesContext value={{ system: { isRightToLeft: () => true } }}>
      <AppText {...props}>{text}</AppText>
    </ServicesContext>,
  );

  expect(screen.getByText(text)).toBeOnTheScreen();
});

/** Reports `lines` as every layout of a text, and returns its final props. */
function layOutText(lines, { fontScale = 2, ...props } = {}) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(
    <ServicesContext value={{ system: { isRightToLeft: () => false } }}>
      <AppText testID="text" {...props}>
        {lines.join('')}
      </AppText>
    </ServicesContext>,
  );
  const nativeEvent = { lines: lines.map(text => ({ text })) };
  for (let layoutCount = 0; layoutCount < 10; layoutCount++) {
    fireEvent(screen.getByTestId('text'), 'textLayout', { nativeEvent });
  }
  return screen.getByTestId('text').props;
}

const getMaxFontScale = lines => layOutText(lines).maxFontSizeMultiplier;

test('large text shrinks while a word breaks, but not below its default size', () => {
  expect(getMaxFontScale(['Конфиденциаль', 'ность'])).toBe(1);
});

test('large text shrinks while a word breaks at its apostrophe', () => {
  expect(getMaxFontScale(['subscription’', 's servers?'])).toBe(1);
});

test.each([
  ['between words', ['Контроль ', 'выключен']],
  ['after a hyphen', ['Auto-', 'reconnect']],
  ['inside an address', ['vpn.exam', 'ple.com']],
  ['in a view without a width', ['V', 'P', 'N']],
  ['inside Chinese text', ['隐私政', '策']],
])('large text that wraps %s keeps its size', (_description, lines) => {
  expect(getMaxFontScale(lines)).toBeUndefined();
});

test.each([
  [['vpn.exam', 'ple.com'], 'vpn.\u200bexample.\u200bcom'],
  [['192.0.2.1', '28'], '192.\u200b0.\u200b2.\u200b128'],
  [['2001:d', 'b8::1'], '2001:\u200bdb8::\u200b1'],
])('the address in %j wraps after its separators', (lines, expectedText) => {
  expect(layOutText(lines).children).toBe(expectedText);
});

test('a long address also wraps after its separators at the default size', () => {
  const { children } = layOutText(['accounts.exam', 'ple'], { fontScale: 1 });

  expect(children).toBe('accounts.\u200bexample');
});

test('an address that fits on a line stays whole', () => {
  expect(layOutText(['Using ', 'example.com']).children).toBe(
    'Using example.com',
  );
});

test('an address that already wraps at a separator gets no further break', () => {
  expect(layOutText(['example.com', '/a']).children).toBe('example.com/a');
});

test('a screen reader gets a wrapped address without invisible characters', () => {
  expect(layOutText(['exam', 'ple.com']).accessibilityLabel).toBe(
    'example.com',
  );
});

test('a wrapped address keeps its own accessibilityLabel', () => {
  const props = { accessibilityLabel: 'Server' };

  expect(layOutText(['exam', 'ple.com'], props)).toMatchObject(props);
});

test('selectable text gets no invisible character', () => {
  const { children } = layOutText(['exam', 'ple.com'], { selectable: true });

  expect(children).toBe('example.com');
});
