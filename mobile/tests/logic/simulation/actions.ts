import { TIMINGS, WHITEBOARD_ID, type RoomCommand } from '@paperless/shared';
import type { MeetingPlan } from '../../../src/meeting/hosting';
import { pause } from '../../../src/meeting/timing';
import { selectWhiteboardStrokes, selectExit } from '../../../src/store/selectors';
import { CHAIR_ACTIONS } from './chairActions';
import { newId } from './Device';
import { byPresenter, command, paper, pick, type Action } from './moves';
import { ON_RECORD, SECRET } from './World';

const PAGES = 9;
const PLAN: MeetingPlan = {
  title: 'Budget',
  agenda: [ON_RECORD],
  password: null,
  files: ['a', 'b'].map((letter) => paper(letter, PAGES)),
};

function outside(action: Action): Action {
  return (world, device, n) => {
    const exit = selectExit(device.state);
    if (device.phase === 'exit' && exit?.status === 'erased') device.meetings.dismissExit();
    if (device.phase === 'outside') action(world, device, n);
  };
}

const browse: Action = (_world, { room, state }, n) => {
  const shelf = [...(state.room.meeting?.materials ?? []), { id: WHITEBOARD_ID, pageCount: 1 }];
  const { id: materialId, pageCount } = pick(shelf, n);
  const page = 1 + (n % pageCount);
  room?.views.change({ materialId, page, zoom: 1 + (n % 5) });
};

function strokeOn(page: number): RoomCommand {
  const stroke = { id: newId(), color: '#2563eb', width: 0.01 };
  return { type: 'stroke', page, stroke: { ...stroke, points: [[0.5, 0.5]] } };
}

const draw = command(({ whiteboard }, n) => strokeOn(1 + (n % Math.max(1, whiteboard.length))));

const undo: Action = (world, device) => {
  const strokes = selectWhiteboardStrokes(device.state, 1);
  const last = strokes.filter(({ authorDeviceId }) => authorDeviceId === device.id).at(-1);
  if (last) world.send(device, { type: 'undo', page: 1, strokeId: last.id });
};

const answerOffer: Action = (world, _device, n) => {
  const offered = world.devices.find(({ id, state }) => state.room.offer?.toDeviceId === id);
  if (offered) world.send(offered, { type: 'handOverAnswer', accept: n % 4 > 0 });
};

const offerRole = byPresenter(
  command(({ attendees }, n) => ({
    type: 'handOver',
    toDeviceId: pick(attendees, n)?.deviceId ?? newId(),
  })),
);

/** As on the Confirm screen. One user in four cancels, and is at once free to do something else. */
const host: Action = (_world, device, n) => {
  const { meetings } = device;
  const upload = new AbortController();
  const prepared = meetings.prepare(PLAN, { signal: upload.signal, onProgress: () => undefined });
  const begin = () => meetings.begin().catch(() => meetings.leave());
  const { signal } = upload;
  const hosted = device.attempt(prepared.then(() => (signal.aborted ? meetings.leave() : begin())));
  // Cancel is gone from the screen once the upload is done.
  const cancelled = new Promise<void>((resolve) => {
    const timer = n % 4 === 3 ? setTimeout(() => resolve(upload.abort()), n ** 2 / 8) : undefined;
    void device.attempt(prepared.then(() => clearTimeout(timer)));
  });
  device.waitFor(Promise.race([hosted, cancelled]));
};

/** With how often each is chosen. */
export const ACTIONS = {
  host: [3, outside(host)],
  join: [
    12,
    outside((world, device, n) => {
      const meeting = pick(world.openMeetings(), n);
      if (meeting) device.waitFor(device.meetings.join(meeting.id));
    }),
  ],
  /** The user goes back, and is at once free to do something else. */
  joinAndCancel: [
    4,
    outside((world, device, n) => {
      const meeting = pick(world.openMeetings(), n);
      if (!meeting) return;
      const request = new AbortController();
      void device.attempt(device.meetings.join(meeting.id, undefined, request.signal));
      device.waitFor(pause(n % 40).then(() => request.abort()));
    }),
  ],
  leave: [
    4,
    (_world, device) => {
      if (['room', 'downloading', 'waiting'].includes(device.phase))
        void device.attempt(device.meetings.leave());
    },
  ],
  /** The device's last gestures end just after the room has gone. */
  leaveMidGesture: [
    1,
    (_world, device, n) => {
      const { room, meetings, state } = device;
      if (!room) return;
      void device.attempt(meetings.leave());
      setTimeout(() => {
        void device.attempt(room.send(strokeOn(1)));
        room.notes.setText(state.room.shared.view, SECRET);
        room.views.change({ page: 2 });
      }, n);
    },
  ],
  remove: [2, (world, { id }) => world.send(world.devices[0], { type: 'remove', deviceId: id })],
  end: [1, byPresenter(command(() => ({ type: 'end' })))],

  present: [10, byPresenter(browse)],
  browse: [5, browse],
  resync: [3, (_world, { room }) => room?.views.follow()],
  forceSync: [3, byPresenter(command(() => ({ type: 'forceSync' })))],
  draw: [6, draw],
  scribble: [
    2,
    (world, device, n) => {
      draw(world, device, 0);
      undo(world, device, 0);
      for (let count = n % 24; count > 0; count -= 1) draw(world, device, 0);
    },
  ],
  undo: [3, undo],
  addPage: [1, command(() => ({ type: 'whiteboardPage', pageId: newId() }))],
  note: [4, (world, device) => world.writeNote(device)],
  ask: [3, command(() => ({ type: 'question', questionId: newId(), text: SECRET }))],
  answer: [
    2,
    byPresenter(
      command(
        ({ questions: [first] }) => first && { type: 'questionAnswered', questionId: first.id },
      ),
    ),
  ],
  toggleVote: [
    6,
    byPresenter(
      command(({ votes }) => {
        const open = votes.find(({ state }) => state === 'open');
        if (open) return { type: 'voteClose', voteId: open.id };
        return { type: 'voteOpen', voteId: newId(), subject: 'Adopt?' };
      }),
    ),
  ],
  vote: [
    10,
    command(({ votes }, n) => {
      const choice = pick(['for', 'against', 'abstain'] as const, n);
      return votes.map(({ id }) => ({ type: 'ballot', voteId: id, choice }) as const).at(-1);
    }),
  ],
  offerRole: [2, offerRole],
  answerOffer: [2, answerOffer],
  handOver: [
    4,
    (world, device, n) => {
      offerRole(world, device, n);
      setTimeout(() => answerOffer(world, device, n), 20);
    },
  ],
  ...CHAIR_ACTIONS,

  cut: [4, (_world, { network }, n) => network.cut(n % 2 === 0)],
  goDown: [4, (_world, { network }) => network.goDown()],
  heal: [6, (_world, { network }) => network.heal()],
  slow: [3, (_world, { network }, n) => (network.latencyMs = pick([50, 400, 2_000], n))],
  loseAnswers: [4, (_world, { network }, n) => (network.answersToLose = 1 + (n % 3))],
  duplicate: [3, (_world, { network }, n) => (network.duplicates = 1 + (n % 5))],
  wake: [3, (_world, { phase, meetings }, n) => phase === 'closed' || meetings.wake(n % 2 === 0)],
  failDeletes: [2, (_world, { disk }, n) => (disk.failingDeletes = 1 + (n % 4))],
  purge: [1, (world, device) => world.purge(device)],
  kill: [1, (world, device) => world.kill(device)],
  relaunch: [8, (world, device) => (world.kill(device), device.launch())],
  killServer: [1, ({ hub }) => hub.kill()],
  restartServer: [3, ({ hub }, _device, n) => hub.restart({ downForMs: pick([0, 2_400_000], n) })],
  slowStorage: [3, ({ hub }, _device, n) => (hub.storage.latencyMs = pick([0, 2, 20], n))],
  setClock: [
    2,
    (_world, device, n) =>
      (device.clockOffsetMs += pick([1, -1], n) * pick([300_000, 3_600_000, 13 * 3_600_000], n)),
  ],
  skipTime: [
    2,
    ({ hub }, { id }, n) => {
      const { handOverOffer, presenterReclaim, endingWarning, presenterIdle } = TIMINGS;
      const jumps = [handOverOffer, presenterReclaim, endingWarning, presenterIdle - endingWarning];
      hub.advanceClock(pick(jumps, n), { silent: [id] });
    },
  ],
} satisfies Record<string, [weight: number, action: Action]>;
