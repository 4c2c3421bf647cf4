import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

import { emulateTextLayout } from './textLayoutPreview';

/** The shape of react-native-web's Text and TextInput, both `forwardRef`s. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) {
    return props;
  }
  const factor = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const scaledStyle = {
    fontSize: fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates Android's font size setting, which browsers lack. Scaling is
 * linear, as on Android 13 and older; newer versions enlarge headings less.
 */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });
  const components = [Text, TextInput] as unknown as ForwardRefComponent[];
  for (const component of components) {
    const { render } = component;
    component.render = (props, ref) =>
      render(emulateTextLayout(scaleTextProps(props, fontScale)), ref);
  }
}
