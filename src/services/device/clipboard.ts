import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../../types/platform';

export const clipboard: Clipboard = {
  getText: () => getStringAsync(),
  setText: async text => {
    await setStringAsync(text);
  },
};
