import { heldVersions, type LiveMeeting } from '@paperless/shared/rules';
import { assert } from 'vitest';
import { paperName } from '../../../src/store/transfersSlice';
import type { Device } from './Device';
import type { World } from './World';

/** The device has the current version of each paper that it may see, and no other file. */
export function assertHoldsItsPapers({ name, state, disk }: Device): void {
  const { materials, incoming } = state.room.meeting;
  const held = [...disk.files].filter(([path]) => path.includes('.pdf'));
  const contents = new Map(
    held.map(([path, bytes]) => [path.split('/').at(-1), Buffer.from(bytes).toString()]),
  );
  // A paper on offer may wait in the folder of whoever offered it.
  for (const { material } of incoming) contents.delete(paperName(material));
  const expected = materials.map((material) => [paperName(material), material.name]);
  assert.sameDeepMembers([...contents], expected, `${name}'s papers`);
}

export function assertServerHoldsItsPapers({ hub }: World, meeting: LiveMeeting): void {
  const stored = [...hub.storage.meetings.get(meeting.id).files.keys()];
  const held = heldVersions(meeting).map(({ id, version }) => `${id}/${version}`);
  assert.sameMembers(stored, held, "the server's papers");
  assert.isEmpty(
    meeting.incoming.filter(({ uploaded }) => !uploaded),
    'uploads that never end',
  );
}
