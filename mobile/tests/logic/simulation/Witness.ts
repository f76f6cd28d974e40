import assert from 'node:assert/strict';
import { LIMITS, type RoomCommand, type Tally } from '@paperless/shared';
import type { Command, Decision, LiveMeeting } from '@paperless/shared/rules';

export interface Sent {
  meetingId: string;
  seatKey: string;
  deviceId: string;
  command: RoomCommand;
  acknowledged: boolean;
}

function total(tally: Tally): number {
  return tally.for + tally.against + tally.abstain + tally.notVoted;
}

/** Watches every decision and every command, for what must hold at all times. */
export class Witness {
  readonly sent: Sent[] = [];
  viewStates = 0;
  private readonly seqs = new Map<string, number>();
  private readonly results = new Map<string, object>();
  private readonly applied = new Set<string>();

  observe({ meeting, events }: Decision, command: Command): void {
    if (meeting.state === 'ended') return;
    const seated = meeting.seats.map(({ deviceId }) => deviceId);
    assert(seated.length <= LIMITS.devicesPerMeeting, 'at most five seats');
    assert.equal(new Set(seated).size, seated.length, 'one seat a device');
    assert(seated.includes(meeting.presenterDeviceId), 'the presenter has a seat');

    assert(meeting.view.seq >= (this.seqs.get(meeting.id) ?? 0), 'seq never falls');
    this.seqs.set(meeting.id, meeting.view.seq);

    if (command.type === 'viewstate') this.viewStates += 1;
    for (const { message } of events) {
      const tally = message.type === 'voteClose' ? message.vote.tally : null;
      const counted = message.type === 'tally' ? message.tally : tally;
      if (counted) assert.equal(total(counted), seated.length, 'a tally counts every attendee');
    }
    for (const { id, result, ballots } of meeting.votes) {
      const voters = result ? [] : Object.keys(ballots);
      assert(
        voters.every((voter) => seated.includes(voter)),
        'leaving withdraws an open ballot',
      );
      if (this.results.has(id)) assert(result === this.results.get(id), 'a result never changes');
      if (result) this.results.set(id, result);
    }

    const commandId = 'commandId' in command ? command.commandId : undefined;
    if (commandId && events.some(({ message }) => message.type !== 'countdown')) {
      assert(!this.applied.has(commandId), `${command.type} applies once`);
      this.applied.add(commandId);
    }
  }

  assertNothingLost(meeting: LiveMeeting): void {
    const sent = this.sent.filter(({ meetingId }) => meetingId === meeting.id);
    const strokeIds = meeting.whiteboard.flatMap(({ strokes }) => strokes.map(({ id }) => id));
    const undone = sent.map(({ command }) => command.type === 'undo' && command.strokeId);
    for (const [index, { command, acknowledged, seatKey, deviceId }] of sent.entries()) {
      if (!acknowledged) continue;
      if (command.type === 'stroke' && !undone.includes(command.stroke.id)) {
        assert(strokeIds.includes(command.stroke.id), 'an acknowledged stroke stays');
      } else if (command.type === 'undo') {
        assert(!strokeIds.includes(command.strokeId), 'an undone stroke stays gone');
      } else if (command.type === 'question') {
        const asked = meeting.questions.filter(({ id }) => id === command.questionId);
        assert.equal(asked.length, 1, 'an acknowledged question stays');
      } else if (command.type === 'ballot' && meeting.seats.some((s) => s.keyHash === seatKey)) {
        const { voteId } = command;
        const thisOrLater = sent
          .slice(index)
          .filter((later) => later.seatKey === seatKey)
          .map(({ command: c }) => c.type === 'ballot' && c.voteId === voteId && c.choice);
        const counted = meeting.votes.find(({ id }) => id === voteId)?.ballots[deviceId];
        assert(counted && thisOrLater.includes(counted), 'an acknowledged ballot counts');
      }
    }
  }
}
