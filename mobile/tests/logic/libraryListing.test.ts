import { LIMITS, MEBIBYTE } from '@paperless/shared';
import { expect, test, vi } from 'vitest';
import { formatBytes } from '../../src/i18n/format';
import { materialName } from '../../src/library/names';
import { walk } from '../../src/library/walk';

vi.mock('expo-localization', () => ({ getLocales: () => [] }));

test('a size near a unit reads as that unit, and one over the limit never as the limit', () => {
  const sizes = [1_023, MEBIBYTE - 1_024, MEBIBYTE - 1, MEBIBYTE, MEBIBYTE + 1, 2 ** 30 - 1];
  expect(sizes.map(formatBytes)).toEqual(['1,023 B', '1,023 KB', '1 MB', '1 MB', '1.1 MB', '1 GB']);
});

test('a name that is too long for a meeting loses its middle', () => {
  const name = materialName(`${'𠮷'.repeat(300)}.pdf`, 'pdf');
  expect([...name]).toHaveLength(LIMITS.fileNameChars);
  expect(name).toMatch(/^𠮷+…𠮷+\.pdf$/u);
});

test.each([
  [10_000, false],
  [10_001, true],
])('of %i files in two folders, 10,000 are looked at', async (count, tooMany) => {
  const folder = (name: string, length: number) => ({
    name,
    list: async () =>
      Array.from({ length }, (_, index) => ({
        name: `${index}.pdf`,
        stamp: async () => ({ bytes: 1, modifiedAt: 1 }),
        read: async () => new Uint8Array(),
      })),
  });
  const children = [folder('a', 6_000), folder('b', count - 6_000), folder('empty', 0)];
  const { sightings, gaps } = await walk({ name: '', list: async () => children });
  expect([sightings.length, gaps.tooMany]).toEqual([10_000, tooMany]);
});
