/**
 * The zero-width space, the BOM and the direction marks that chat apps put around
 * copied text. It omits the zero-width joiners, which a hostname can contain.
 */
export const INVISIBLE_MARK =
  /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/;

const INVISIBLE_MARKS = new RegExp(INVISIBLE_MARK, 'g');

export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}
