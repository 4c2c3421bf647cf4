import { fireEvent, screen } from '@testing-library/react-native';

import { openFakeTool } from '../support/openTool';

jest.useFakeTimers();

const PLACEHOLDER = 'example.com:443';

function reportWidth(element, width) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width } } });
}

/** Returns an empty input with 200 dp for text, whose unscaled placeholder is `width` dp wide. */
async function layOutPlaceholder(width) {
  await openFakeTool('SSL Check');
  const input = screen.getByPlaceholderText(PLACEHOLDER);
  reportWidth(input, 228);
  reportWidth(
    screen.getByText(PLACEHOLDER, { includeHiddenElements: true }),
    width,
  );
  return input;
}

test.each([
  [125, 1.6],
  [250, 1],
])(
  'a placeholder of %d dp is enlarged at most %d times',
  async (width, expectedScale) => {
    const input = await layOutPlaceholder(width);

    expect(input).toHaveProp('maxFontSizeMultiplier', expectedScale);
  },
);

test('typed text has the full font scale', async () => {
  const input = await layOutPlaceholder(125);

  fireEvent.changeText(input, 'example.org');

  expect(input.props.maxFontSizeMultiplier).toBeUndefined();
});
