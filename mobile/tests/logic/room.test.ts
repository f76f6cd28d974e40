import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { backendOn } from './contract/backends';
import { Client } from './contract/Client';
import { Hub } from './hub/Hub';

test('commands that queue up are committed together, and come back from the journal', async () => {
  const hub = new Hub({ files: 1, fileBytes: 100, devices: 40 });
  onTestFinished(() => hub.stop());
  const backend = backendOn(hub);
  const host = new Client(backend);
  await host.host();
  const { meetingId } = host.seat;
  const voters = Array.from({ length: 39 }, () => new Client(backend, meetingId));
  await Promise.all(voters.map((voter) => voter.join()));
  await Promise.all([host, ...voters].map((device) => device.connect()));
  const voteId = randomUUID();
  await host.line.perform({ type: 'voteOpen', voteId, subject: 'Adopt?' });

  const commits = () => hub.storage.meetings.get(meetingId).head.version;
  const before = commits();
  hub.storage.latencyMs = 5;
  const answers = voters.map(({ line }, n) =>
    line.perform({ type: 'ballot', voteId: n === 20 ? randomUUID() : voteId, choice: 'for' }),
  );
  expect((await Promise.all(answers)).filter((code) => code !== 'ack')).toEqual(['voteNotOpen']);
  expect(commits() - before).toBeLessThan(3);
  await hub.restart();
  expect((await host.connect()).votes).toMatchObject([{ tally: { for: 38, notVoted: 2 } }]);
});
