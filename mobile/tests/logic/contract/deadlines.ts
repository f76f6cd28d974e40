import { randomUUID } from 'node:crypto';
import { TIMINGS } from '@paperless/shared';
import { expect, test } from 'vitest';
import type { Backend } from './backends';
import { seatThree } from './Client';

export function deadlineContract(backend: () => Backend): void {
  test('the host gets the role back after 60 s of presenter silence', async () => {
    const { host, ann, bob } = await seatThree(backend());
    await host.line.perform({ type: 'handOver', toDeviceId: ann.deviceId });
    await ann.line.perform({ type: 'handOverAnswer', accept: true });
    const half = TIMINGS.presenterReclaim / 2;
    await backend().server.advanceClock(half, { silent: [ann.deviceId] });
    expect((await bob.connect()).presenterDeviceId).toBe(ann.deviceId);
    await backend().server.advanceClock(half, { silent: [ann.deviceId] });
    expect((await bob.connect()).presenterDeviceId).toBe(host.deviceId);
  });

  test('the meeting ends after 10 minutes without the host', async () => {
    const { host, ann } = await seatThree(backend());
    const { hostAbsence, endingWarning } = TIMINGS;
    await backend().server.advanceClock(hostAbsence - endingWarning, { silent: [host.deviceId] });
    expect((await ann.line.next('countdown')).countdown?.cause).toBe('hostAbsent');
    await backend().server.advanceClock(endingWarning);
    expect(await ann.line.next('ended')).toMatchObject({ cause: 'hostAbsent' });
  });

  test('the meeting ends after 30 idle minutes, unless the presenter keeps it open', async () => {
    const { host, ann } = await seatThree(backend());
    await backend().server.advanceClock(TIMINGS.presenterIdle - TIMINGS.endingWarning);
    expect((await ann.line.next('countdown')).countdown?.cause).toBe('presenterIdle');
    await host.line.perform({ type: 'keepOpen' });
    expect((await ann.line.next('countdown')).countdown).toBeNull();
    await backend().server.advanceClock(TIMINGS.presenterIdle);
    expect(await ann.line.next('ended')).toMatchObject({ cause: 'presenterIdle' });
  });

  test('a crash keeps what was acknowledged, and neither seq nor deadlines suffer', async () => {
    const { host, ann } = await seatThree(backend());
    await ann.line.perform({ type: 'question', questionId: randomUUID(), text: 'Still there?' });
    for (const page of [2, 3]) host.line.show({ page });
    const last = await ann.line.next('viewstate', ({ view }) => view.page === 3);
    await backend().server.restart({ downForMs: 2 * TIMINGS.presenterIdle });
    expect(await ann.line.closed()).toBe(1006);
    const snapshot = await ann.connect();
    expect(snapshot).toMatchObject({ questions: [{ text: 'Still there?' }], countdown: null });
    expect(snapshot.view.seq).toBeGreaterThan(last.view.seq);
  });

  test('a heartbeat comes unasked', async () => {
    const { ann } = await seatThree(backend());
    expect(await ann.line.next('heartbeat')).toEqual({ type: 'heartbeat' });
  });
}
