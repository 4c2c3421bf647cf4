import { render, screen } from '@testing-library/react-native';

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
