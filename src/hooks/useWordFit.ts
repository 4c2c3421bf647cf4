import { useState } from 'react';
import { PixelRatio, type TextLayoutEvent, type TextProps } from 'react-native';

import {
  addAddressBreaks,
  hasBrokenAddress,
  hasBrokenWord,
} from '../lib/brokenWord';

const FONT_SCALE_STEP = 0.15;
/** At the default size, the lines of other texts are not worth measuring. */
const LONG_ADDRESS = /[\w.:/]{16}/;

/**
 * Returns Text props that keep each word of `children` on one line. The text is
 * enlarged only as far as its longest word fits, and never becomes smaller than
 * its default size. An address that does not fit wraps after its separators.
 */
export function useWordFit({
  children: text,
  maxFontSizeMultiplier: maxFontScale,
  selectable,
  accessibilityLabel,
}: TextProps): TextProps {
  const [fit, setFit] = useState<{ text: string; fontScale: number }>();
  const [textWithBrokenAddress, setTextWithBrokenAddress] = useState<string>();
  if (typeof text !== 'string') {
    return { children: text };
  }
  const maxFontSizeMultiplier =
    fit?.text === text ? fit.fontScale : maxFontScale;
  const fontScale = Math.min(
    PixelRatio.getFontScale(),
    maxFontSizeMultiplier ?? Infinity,
  );

  const checkLines = ({ nativeEvent }: TextLayoutEvent): void => {
    const lines = nativeEvent.lines.map(line => line.text);
    // A selection would copy the invisible breaks.
    if (!selectable && hasBrokenAddress(lines)) {
      setTextWithBrokenAddress(text);
    }
    if (fontScale > 1 && hasBrokenWord(lines)) {
      setFit({ text, fontScale: Math.max(1, fontScale - FONT_SCALE_STEP) });
    }
  };

  return {
    children: text,
    ...(text === textWithBrokenAddress && {
      children: addAddressBreaks(text),
      // TalkBack would spell and copy the invisible breaks.
      accessibilityLabel: accessibilityLabel ?? text,
    }),
    maxFontSizeMultiplier,
    onTextLayout:
      fontScale > 1 || LONG_ADDRESS.test(text) ? checkLines : undefined,
  };
}
