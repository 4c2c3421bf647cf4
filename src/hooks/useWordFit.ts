import { type ReactNode, useState } from 'react';
import { PixelRatio, type TextProps } from 'react-native';

import { hasBrokenWord } from '../lib/brokenWord';

const FONT_SCALE_STEP = 0.15;

type WordFit = Pick<TextProps, 'maxFontSizeMultiplier' | 'onTextLayout'>;

/**
 * Returns Text props that enlarge `content` only as far as its longest word fits
 * on a line. The text never becomes smaller than its default size.
 */
export function useWordFit(
  content: ReactNode,
  maxFontScale?: number | null,
): WordFit {
  const [fit, setFit] = useState<{ content: string; fontScale: number }>();
  const maxFontSizeMultiplier =
    fit && fit.content === content ? fit.fontScale : maxFontScale;
  const fontScale = Math.min(
    PixelRatio.getFontScale(),
    maxFontSizeMultiplier ?? Infinity,
  );
  if (typeof content !== 'string' || fontScale <= 1) {
    return { maxFontSizeMultiplier };
  }
  return {
    maxFontSizeMultiplier,
    onTextLayout: ({ nativeEvent: { lines } }) => {
      if (hasBrokenWord(lines.map(line => line.text))) {
        setFit({
          content,
          fontScale: Math.max(1, fontScale - FONT_SCALE_STEP),
        });
      }
    },
  };
}
