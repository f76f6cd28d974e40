import { describe, expect, test } from 'vitest';
import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import { ja } from '../../src/i18n/locales/ja';

function flatten(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

// A plural form may spell its count out.
const placeholders = (text: string) =>
  [...text.matchAll(/{{(\w+)/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'count')
    .sort();

const outline = (texts: object) =>
  Object.fromEntries(flatten(texts).map(([key, text]) => [key, placeholders(text)]));

describe.each(Object.entries({ de, ja }))('the %s locale', (_language, texts) => {
  test('has every English key, with the same placeholders, and no other', () => {
    expect(outline(texts)).toEqual(outline(en));
  });

  test('has no empty text', () => {
    expect(flatten(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
