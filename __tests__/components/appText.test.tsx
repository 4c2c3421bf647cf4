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

/** Reports `lines` as every layout of a text at 200%, and returns its final limit. */
function getMaxFontScale(lines) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  render(
    <ServicesContext value={{ system: { isRightToLeft: () => false } }}>
      <AppText testID="text">{lines.join('')}</AppText>
    </ServicesContext>,
  );
  const nativeEvent = { lines: lines.map(text => ({ text })) };
  for (let layoutCount = 0; layoutCount < 10; layoutCount++) {
    fireEvent(screen.getByTestId('text'), 'textLayout', { nativeEvent });
  }
  return screen.getByTestId('text').props.maxFontSizeMultiplier;
}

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
