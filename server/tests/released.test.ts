import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Libsql from 'libsql';
import { expect, onTestFinished, test } from 'vitest';
import { ScriptedDevice } from '../../testkit/scriptedDevice';
import { codeOf, filePath } from './support/meetings';
import { serverForTest } from './support/servers';

const read = (name: string) => readFileSync(join(import.meta.dirname, 'released', name), 'utf8');

test.each(['0.1.0'])('a meeting stored by release %s goes on as it was', async (release) => {
  const folder = mkdtempSync(join(tmpdir(), 'paperless-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = new Libsql(join(folder, 'meetings.db'));
  file.exec(`pragma foreign_keys = off; ${read(`${release}.sql`)}`);
  file.close();
  const { seat, snapshot } = JSON.parse(read(`${release}.json`));

  const { url } = await serverForTest({ DATA_DIR: folder });
  const member = Object.assign(new ScriptedDevice(url), seat);
  expect(await member.connect()).toMatchObject(snapshot);
  expect(String((await member.request('GET', filePath(member))).bytes)).toBe('%PDF-1.7');
  const guest = new ScriptedDevice(url);
  expect(codeOf(await guest.tryJoin(seat.meetingId, 'cafe 1'))).toBe('wrongPassword');
  expect(codeOf(await guest.tryJoin(seat.meetingId, 'café 1'))).toBe(200);
});
