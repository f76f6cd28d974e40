import assert from 'node:assert/strict';
import type { RoomCommand } from '@paperless/shared';
import type { Command, Decision, LiveMeeting } from '@paperless/shared/rules';
import { countBy } from 'es-toolkit';

export interface Sent {
  meetingId: string;
  deviceId: string;
  command: RoomCommand;
  acknowledged: boolean;
}

const choicesIn = ({ ballots }: LiveMeeting['votes'][number]) =>
  Object.fromEntries(ballots.map(({ deviceId, choice }) => [deviceId, choice]));

/** Watches every decision and every command, for what must hold at all times. */
export class Witness {
  readonly sent: Sent[] = [];
  viewStates = 0;
  private readonly seqs = new Map<string, number>();
  private readonly results = new Map<string, object>();
  /** By vote, as they were after the decision before. */
  private readonly ballots = new Map<string, Record<string, string>>();
  private readonly applied = new Set<string>();

  observe({ meeting, outcomes }: Decision, command: Command): void {
    if (meeting.state === 'ended') return;
    const seated = meeting.seats.map(({ deviceId }) => deviceId);
    assert(seated.length <= meeting.limits.devices, 'no more seats than the limit');
    assert.equal(new Set(seated).size, seated.length, 'one seat a device');
    assert(seated.includes(meeting.presenterDeviceId), 'the presenter has a seat');

    const happened = outcomes.map(({ type }) => type);
    if (happened.includes('viewShown') || happened.includes('termStarted')) {
      assert(meeting.view.seq > (this.seqs.get(meeting.id) ?? 0), 'seq only rises');
      this.seqs.set(meeting.id, meeting.view.seq);
    }
    if (command.type === 'viewstate') this.viewStates += 1;
    this.observeVotes(meeting, command, happened.includes('voteClosed'));

    const commandId = 'commandId' in command ? command.commandId : undefined;
    if (commandId && happened.some((type) => type !== 'countdownSet')) {
      assert(!this.applied.has(commandId), `${command.type} applies once`);
      this.applied.add(commandId);
    }
  }

  assertNothingLost(meeting: LiveMeeting): void {
    const sent = this.sent.filter(({ meetingId }) => meetingId === meeting.id);
    const strokeIds = meeting.whiteboard.flatMap(({ strokes }) => strokes.map(({ id }) => id));
    const undone = sent.map(({ command }) => command.type === 'undo' && command.strokeId);
    const barred = sent.map(
      ({ command: c }) => ['remove', 'voting'].includes(c.type) && c.deviceId,
    );
    for (const [index, { command, acknowledged, deviceId }] of sent.entries()) {
      if (!acknowledged) continue;
      if (command.type === 'stroke' && !undone.includes(command.stroke.id)) {
        assert(strokeIds.includes(command.stroke.id), 'an acknowledged stroke stays');
      } else if (command.type === 'undo') {
        assert(!strokeIds.includes(command.strokeId), 'an undone stroke stays gone');
      } else if (command.type === 'question') {
        const asked = meeting.questions.filter(({ id }) => id === command.questionId);
        assert.equal(asked.length, 1, 'an acknowledged question stays');
      } else if (command.type === 'ballot' && !barred.includes(deviceId)) {
        const vote = meeting.votes.find(({ id, result }) => id === command.voteId && !result);
        const thisOrLater = sent
          .slice(index)
          .filter((later) => later.deviceId === deviceId)
          .map(({ command: c }) => c.type === 'ballot' && c.voteId === vote?.id && c.choice);
        assert(!vote || thisOrLater.includes(choicesIn(vote)[deviceId]), 'a ballot counts');
      }
    }
  }

  private observeVotes({ votes, seats }: LiveMeeting, command: Command, closes: boolean): void {
    for (const vote of votes) {
      const { id, result } = vote;
      const ballots = choicesIn(vote);
      const before = this.ballots.get(id) ?? {};
      this.ballots.set(id, ballots);
      if (!result) {
        const lost = Object.keys(before).filter((voter) => !ballots[voter]);
        const mayLose = ['remove', 'voting', 'resume'].includes(command.type);
        assert(mayLose || lost.length === 0, 'a ballot outlasts its voter’s leaving');
        continue;
      }
      assert.deepEqual(ballots, {}, 'a closed vote keeps its totals alone');
      assert.deepEqual(result, this.results.get(id) ?? result, 'a result never changes');
      if (closes && !this.results.has(id)) {
        const { notVoted, ...cast } = result.tally;
        const counted = {
          for: 0,
          against: 0,
          abstain: 0,
          ...countBy(Object.values(before), String),
        };
        assert.deepEqual(cast, counted, 'a result counts every ballot');
        assert(notVoted <= seats.filter(({ deviceId }) => !before[deviceId]).length, 'not voted');
      }
      this.results.set(id, result);
    }
  }
}
