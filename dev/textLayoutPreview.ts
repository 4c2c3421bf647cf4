import type {
  LayoutChangeEvent,
  TextLayoutEvent,
  TextProps,
} from 'react-native';

/** Returns the text of each line on which the browser laid out `node`. */
function listLines(node: Node): { text: string }[] {
  const lines: { text: string; bottom: number }[] = [];
  const range = new Range();
  (node.nodeValue ?? '').split('').forEach((character, index) => {
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    const { top, bottom } = range.getBoundingClientRect();
    const line = lines.at(-1);
    if (line && (top + bottom) / 2 < line.bottom) {
      line.text += character;
    } else {
      lines.push({ text: character, bottom });
    }
  });
  return lines;
}

function shrinkToFit(element: HTMLElement, fontSize: number): void {
  element.style.fontSize = `${fontSize}px`;
  const ratio = element.clientWidth / element.scrollWidth;
  if (ratio < 1) {
    element.style.fontSize = `${Math.floor(fontSize * ratio)}px`;
  }
}

const observedElements = new WeakSet<HTMLElement>();

/** Fits `element` now, and after each change of its size or text. */
function observeTextFit(element: HTMLElement): void {
  if (observedElements.has(element)) {
    return;
  }
  observedElements.add(element);
  const fontSize = parseFloat(getComputedStyle(element).fontSize);
  const fitText = (): void => shrinkToFit(element, fontSize);
  new ResizeObserver(() => requestAnimationFrame(fitText)).observe(element);
  new MutationObserver(fitText).observe(element, {
    characterData: true,
    subtree: true,
  });
}

/** Emulates `onTextLayout` and `adjustsFontSizeToFit`, which react-native-web lacks. */
export function emulateTextLayout(props: TextProps): TextProps {
  const { onTextLayout, adjustsFontSizeToFit } = props;

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { target } = nativeEvent as unknown as { target: HTMLElement };
    if (adjustsFontSizeToFit) {
      observeTextFit(target);
    }
    const lines = listLines(target.firstChild ?? target);
    onTextLayout?.({ nativeEvent: { lines } } as TextLayoutEvent);
  }

  return onTextLayout || adjustsFontSizeToFit ? { ...props, onLayout } : props;
}
