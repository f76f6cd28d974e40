import { expect, test, vi } from 'vitest';
import { EMPTY_FORM } from '../../src/screens/host/keptForm';
import { registrationSchema, toRegistration } from '../../src/screens/host/registration';

vi.mock('expo-localization', () => ({ getLocales: () => [] }));

const file = { id: 'a', name: 'a.pdf' };
const fitFiles = new Map([[file.id, file]]);
const valid = { ...EMPTY_FORM, title: 'Budget', materials: [file] };
const locked = (password: string) => ({ accessMode: 'password', password });

test.each([
  [{ title: ` ${'e\u0301'.repeat(80)} ` }, undefined],
  [{ title: '𠮷'.repeat(81) }, 'Use up to 80 characters. This has 81.'],
  [{ title: '\u3000 ' }, 'Enter a title.'],
  [{ agenda: `${'x'.repeat(120)}  \r\n\r\n`.repeat(20) }, undefined],
  [{ agenda: 'x\n'.repeat(21) }, 'Use up to 20 items. This has 21.'],
  [locked('abcd'), undefined],
  [locked('x'.repeat(32)), undefined],
  [locked('x'.repeat(33)), 'Enter a password of 4–32 characters.'],
  [locked('abcd '), undefined],
  [locked('abc '), 'Enter a password of 4–32 characters.'],
  [{ materials: [{ id: 'b', name: '${path}.pdf' }] }, expect.stringContaining('“${path}.pdf”')],
])('the form judges entry %#', async (entries, message) => {
  const problem = await registrationSchema
    .validate({ ...valid, ...entries }, { context: { fitFiles, maxFiles: 5 } })
    .then(
      () => undefined,
      (error) => error.message,
    );
  expect(problem).toEqual(message);
});

test('a password loses the spaces around it, and full-width digits become plain ones', () => {
  const form = { ...valid, ...locked('room１２３４\u3000') };
  expect(toRegistration(form, fitFiles).password).toBe('room1234');
});

test('a pasted agenda is tidied, and a password that was switched off is dropped', () => {
  const form = { ...valid, agenda: ' One \r\n\r\nTwo\vThree\n', password: 'secret' };
  expect(toRegistration(form, fitFiles)).toEqual({
    title: 'Budget',
    agenda: ['One', 'Two', 'Three'],
    agendaLinks: [null, null, null],
    password: null,
    files: [file],
  });
});
