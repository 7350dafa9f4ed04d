import fc from 'fast-check';
import {
  createUniqueName,
  getLoopNameError,
  normalizeLoopName,
} from '../../src/music/loopNames';

describe('normalizeLoopName', () => {
  test.each([
    ['trims surrounding spaces', ' \u00a0Riff\u3000 ', 'Riff'],
    ['composes accents', 'Cafe\u0301', 'Caf\u00e9'],
    ['turns a pasted line break into a space', 'One\r\ntwo\n', 'One two'],
    ['keeps a joined emoji', '👩🏽‍🎤', '👩🏽‍🎤'],
    ['keeps right-to-left text', 'لحن المساء', 'لحن المساء'],
    ['keeps markup', '{{name}} $t(x) <b>&', '{{name}} $t(x) <b>&'],
  ])('%s', (_title, text, expectedName) => {
    expect(normalizeLoopName(text)).toBe(expectedName);
  });
});

describe('getLoopNameError', () => {
  test.each([
    ['an empty name', '', 'nameEmpty'],
    ['only invisible characters', '\u200b \u200f', 'nameEmpty'],
    ['one letter', 'a', null],
    ['40 letters', 'a'.repeat(40), null],
    ['41 letters', 'a'.repeat(41), 'nameTooLong'],
    ['40 emoji', '🎸'.repeat(40), null],
    ['41 emoji', '🎸'.repeat(41), 'nameTooLong'],
  ])('classifies %s', (_title, name, expectedError) => {
    expect(getLoopNameError(name)).toBe(expectedError);
  });
});

describe('createUniqueName', () => {
  test('keeps a name that is not in use', () => {
    expect(createUniqueName('Riff', ['Intro', 'Riff (2)'])).toBe('Riff');
  });

  test('compares without case and keeps the typed case', () => {
    expect(createUniqueName('riff', ['Riff'])).toBe('riff (2)');
  });

  test('takes the first free number', () => {
    const usedNames = ['Riff', 'Riff (2)', 'Riff (4)'];
    expect(createUniqueName('Riff', usedNames)).toBe('Riff (3)');
  });

  test('shortens a 40-character name to fit the suffix', () => {
    const name = 'a'.repeat(40);
    expect(createUniqueName(name, [name])).toBe(`${'a'.repeat(36)} (2)`);
  });

  test.each([
    ['a joined emoji', '👩🏽‍🎤'],
    ['a flag', '🇯🇵'],
    ['a letter from its mark', 'कि'],
  ])('does not split %s when it shortens', (_title, grapheme) => {
    const base = 'a'.repeat(35);
    const name = base + grapheme;
    expect(createUniqueName(name, [name])).toBe(`${base} (2)`);
  });

  test('gives valid, distinct names however often one name is saved', () => {
    const validName = fc
      .string({ unit: 'grapheme', maxLength: 40, size: 'max' })
      .map(normalizeLoopName)
      .filter(name => getLoopNameError(name) === null);
    fc.assert(
      fc.property(validName, name => {
        const names: string[] = [];
        while (names.length < 12) {
          names.push(createUniqueName(name, names));
        }
        expect(new Set(names).size).toBe(12);
        expect(names.filter(getLoopNameError)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
