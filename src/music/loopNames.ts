import { MAX_LOOP_NAME_LENGTH } from '../constants/limits';

export type LoopNameError = 'nameEmpty' | 'nameTooLong';

const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029]+/gu;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/**
 * A flag, or a code point with its marks, skin tone and joined emoji. It
 * approximates `Intl.Segmenter`, which Hermes lacks.
 */
const GRAPHEME = /\p{RI}{2}|.(?:\p{M}|\p{Emoji_Modifier}|\u200d.)*/gu;

/** Turns line breaks and tabs into spaces, trims, and composes accents. */
export function normalizeLoopName(text: string): string {
  return text.replace(CONTROL_CHARACTERS, ' ').trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** `name` must be normalized. */
export function getLoopNameError(name: string): LoopNameError | null {
  if (!VISIBLE_CHARACTER.test(name)) {
    return 'nameEmpty';
  }
  return countCodePoints(name) > MAX_LOOP_NAME_LENGTH ? 'nameTooLong' : null;
}

/** Removes whole graphemes from the end until `maxLength` code points remain. */
function truncateName(name: string, maxLength: number): string {
  const graphemes: string[] = name.match(GRAPHEME) ?? [];
  while (countCodePoints(graphemes.join('')) > maxLength) {
    graphemes.pop();
  }
  return graphemes.join('').trimEnd();
}

/** Returns `name` for number 1, and otherwise "`name` (2)" within the length limit. */
export function formatNumberedName(name: string, number: number): string {
  if (number === 1) {
    return name;
  }
  const suffix = ` (${number})`;
  const base = truncateName(name, MAX_LOOP_NAME_LENGTH - suffix.length);
  return `${base}${suffix}`.trimStart();
}

/** Returns the first of `formatName(1)`, `formatName(2)`, … that is not in use. */
export function findFreeName(
  formatName: (number: number) => string,
  usedNames: string[],
): string {
  const lowercaseNames = new Set(usedNames.map(name => name.toLowerCase()));
  let number = 1;
  while (lowercaseNames.has(formatName(number).toLowerCase())) {
    number += 1;
  }
  return formatName(number);
}

/** Returns `name`, with the first free number as a suffix if it is in use. */
export function createUniqueName(name: string, usedNames: string[]): string {
  return findFreeName(number => formatNumberedName(name, number), usedNames);
}

/** The names that are duplicates for a loop. Its own name is not among them. */
export function getUsedNames(
  loops: { id: string; name: string }[],
  ownLoopId?: string,
): string[] {
  return loops.filter(({ id }) => id !== ownLoopId).map(({ name }) => name);
}
