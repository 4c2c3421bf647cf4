const LINE_BREAK_TAG = /<(br\s*\/?|\/p|\/div|\/h\d)>/gi;
const FORMATTING_TAG =
  /<\/?(a|b|i|u|p|h\d|big|small|div|span|font|strong|center)(\s[^<>]*)?>/gi;

/** Returns an SSH banner as plain text. Providers often write it in HTML. */
export function getBannerText(banner: string): string {
  return banner
    .replace(LINE_BREAK_TAG, '\n')
    .replace(FORMATTING_TAG, '')
    .replace(/(\r?\n){3,}/g, '\n\n')
    .trim();
}
