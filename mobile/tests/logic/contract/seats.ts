import { pbkdf2Sync, randomUUID } from 'node:crypto';
import { CLOSE_CODES, formatPasswordHash, TIMINGS } from '@paperless/shared';
import { expect, test } from 'vitest';
import type { Backend } from './backends';
import { Client, Line, seatThree } from './Client';

export function seatContract(backend: () => Backend): void {
  test('a draft opens only with its files, is then listed, and seats five', async () => {
    const { api, serverUrl } = backend();
    const host = new Client(backend());
    const { meetingId } = host.seat;
    await expect(api.status(host.seat)).rejects.toThrow('unknownMeeting');
    expect(await host.create()).toMatchObject({ id: meetingId, state: 'draft' });
    await expect(api.open(host.seat)).rejects.toThrow('filesMissing');
    await expect(host.upload(new Uint8Array(3))).rejects.toThrow('uploadMismatch');
    const guests = Array.from({ length: 4 }, () => new Client(backend(), meetingId));
    await expect(guests[0].join()).rejects.toThrow('notOpen');
    const admission = await host.host();
    for (const guest of [...guests, guests[0]]) expect(await guest.join()).toEqual(admission);
    await expect(new Client(backend(), meetingId).join()).rejects.toThrow('meetingFull');
    const listed = (await api.list(serverUrl)).find(({ id }) => id === meetingId);
    expect(listed).toMatchObject({ title: 'Budget', attendeeCount: 5, locked: false });
  });

  test('the third wrong password locks a device out for a minute', async () => {
    const keyHex = pbkdf2Sync('sesame', Buffer.from('ab', 'hex'), 1, 32, 'sha256').toString('hex');
    const passwordHash = formatPasswordHash({ rounds: 1, saltHex: 'ab', keyHex });
    const host = new Client(backend());
    await host.host({ accessMode: 'password', passwordHash });
    const guest = new Client(backend(), host.seat.meetingId);
    await expect(guest.join()).rejects.toThrow('passwordNeeded');
    await expect(guest.join('a')).rejects.toMatchObject({ details: { triesLeft: 2 } });
    await expect(guest.join('b')).rejects.toThrow('wrongPassword');
    await expect(guest.join('c')).rejects.toThrow('joinLocked');
    await expect(guest.join('sesame')).rejects.toThrow('joinLocked');
    await backend().server.advanceClock(TIMINGS.passwordLock);
    expect((await guest.join('sesame')).meeting.locked).toBe(true);
  });

  test('a connection needs a hello with a seat, and a newer one takes its place', async () => {
    const { ann } = await seatThree(backend());
    const turnedAway = {
      noSeat: ann.dial({ seatKey: 'f'.repeat(64) }),
      protocolMismatch: ann.dial({ protocol: 0 }),
      unknownMeeting: new Client(backend()).dial(),
      invalid: new Line(backend(), ann.seat, { type: 'heartbeat' }),
    };
    for (const [code, line] of Object.entries(turnedAway)) {
      expect(await line.closed()).toBe(CLOSE_CODES.refused);
      expect(line.unread).toMatchObject([{ type: 'refused', code }]);
    }
    const { line: first } = ann;
    await ann.connect();
    expect(await first.closed()).toBe(CLOSE_CODES.dropped);
    ann.dial({ runId: randomUUID() });
    expect(await ann.line.closed()).toBe(CLOSE_CODES.replaced);
  });

  test('presence follows a lost connection, a leaving and a removal', async () => {
    const { host, ann, bob } = await seatThree(backend());
    await host.line.all('presence');
    host.line.unread.length = 0;
    ann.line.channel.close();
    const { attendees } = await host.line.next('presence');
    expect(attendees).toMatchObject([{ deviceId: ann.deviceId, online: false }]);
    await backend().api.leave(ann.seat);
    expect((await host.line.next('presence')).formerAttendees).toHaveLength(1);
    expect(await ann.dial().next('unseated')).toMatchObject({ cause: 'left' });
    await expect(ann.join()).rejects.toThrow('seatGone');
    await host.line.perform({ type: 'remove', deviceId: bob.deviceId });
    expect(await bob.line.next('unseated')).toMatchObject({ cause: 'removed' });
    expect(await bob.line.closed()).toBe(CLOSE_CODES.over);
  });

  test('ended reaches everyone, latecomers too, and receipts reach the host alone', async () => {
    const { api } = backend();
    const { host, ann, bob } = await seatThree(backend());
    await expect(api.confirmErasure(ann.seat, 0)).rejects.toThrow('stillSeated');
    host.line.channel.send({ type: 'end' });
    const ended = await host.line.next('ended');
    expect(ended).toMatchObject({ meetingId: host.seat.meetingId, cause: 'presenterEnded' });
    for (const line of [ann.line, bob.dial()]) {
      expect(await line.next('ended')).toEqual(ended);
      expect(await line.closed()).toBe(CLOSE_CODES.over);
    }
    expect(await api.status(ann.seat)).toMatchObject({ state: 'ended', serverId: ended.serverId });
    await api.confirmErasure(ann.seat, 0);
    const receipts = await api.receipts(host.seat);
    expect(receipts.map(({ erasedAt }) => erasedAt !== null)).toEqual([false, true, false]);
    await expect(api.receipts(ann.seat)).rejects.toThrow('hostOnly');
  });
}
