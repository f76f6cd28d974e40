import { openingView } from '@paperless/shared';
import { expect, test } from 'vitest';
import { paneOf } from '../../src/store/panes';
import {
  jumpBegan,
  lookAheadBegan,
  lookAheadShared,
  messageReceived,
  roomSlice,
  syncResumed,
  viewChanged,
  wentBack,
  writingBegan,
  writingPaused,
} from '../../src/store/roomSlice';
import { emptyRoom } from '../../src/store/roomState';
import { shownView } from '../../src/store/roomView';

const state = (seq: number, page: number) =>
  messageReceived({
    message: { type: 'viewstate', view: { ...openingView('a'), seq, page } },
    now: 0,
  });
const forceSync = messageReceived({ message: { type: 'forceSync', forceSyncCount: 1 }, now: 0 });
const change = (left, now = 0) => viewChanged({ change: { left }, now });

const after = (actions, first = emptyRoom) => actions.reduce(roomSlice.reducer, first);
const pageAfter = (...actions) => shownView(after(actions)).view.page;

test('a synced device applies a state only if its seq is greater than the last', () => {
  expect(pageAfter(state(5, 2), state(5, 3), state(4, 4))).toBe(2);
  expect(pageAfter(state(5, 2), state(6, 3))).toBe(3);
});

test('a free device ignores states, and takes the latest when it syncs again', () => {
  const free = [state(1, 2), change({ page: 9 }), state(2, 3)];
  expect(pageAfter(...free)).toBe(9);
  expect(pageAfter(...free, syncResumed(0))).toBe(3);
});

test('a turn and a Force sync wait until the writer pauses', () => {
  const synced = [state(1, 2), writingBegan(0), state(2, 3), writingBegan(1)];
  const free = [state(1, 2), change({ page: 9 }), writingBegan(0), forceSync];
  expect([pageAfter(...synced), pageAfter(...synced, writingPaused())]).toEqual([2, 3]);
  expect([pageAfter(...free), pageAfter(...free, writingPaused())]).toEqual([9, 2]);
});

test('a presenter who looks ahead leaves the room where it is, until they show it', () => {
  const presenter = { ...emptyRoom, deviceId: 'p', presenterDeviceId: 'p' };
  const ahead = after([change({ page: 2 }), lookAheadBegan(0), change({ page: 7 })], presenter);
  expect([ahead.own.view.page, shownView(ahead).view.page]).toEqual([2, 7]);
  expect(shownView(after([syncResumed(0)], ahead)).view.page).toBe(2);
  expect(after([lookAheadShared()], ahead)).toMatchObject({ own: { view: { page: 7 } } });
});

test('a way back never takes the room to a page that its presenter read in private', () => {
  const jump = (page) => [jumpBegan({ side: 'left', now: 0 }), change({ page })];
  const presenter = { ...emptyRoom, deviceId: 'p', presenterDeviceId: 'p' };
  const ahead = [change({ page: 2 }), lookAheadBegan(0), ...jump(7), ...jump(9), lookAheadShared()];
  expect(after([...ahead, wentBack(0), wentBack(0)], presenter).own.view.page).toBe(2);
  expect(after([...ahead, wentBack(0)], presenter).own.view.page).toBe(2);

  const reader = { ...presenter, presenterDeviceId: 'chair' };
  const message = { type: 'presence', presenterDeviceId: 'p', attendees: [], formerAttendees: [] };
  const promoted = [state(1, 2), ...jump(7), ...jump(9), messageReceived({ message, now: 0 })];
  expect(shownView(after([...promoted, wentBack(0)], reader)).view.page).toBe(2);
});

test('each paper keeps its place in either pane, and a video waits where it was left', () => {
  const paper = { materialId: 'a', page: 4, zoom: 2, offsetY: 0.7, rotation: 90 };
  const room = after([
    state(1, 1),
    change(paper),
    change({ materialId: 'video', videoPlaying: true }, 1_000),
    change({ materialId: 'a' }, 8_000),
    viewChanged({ change: { split: true, right: { materialId: 'video' } }, now: 20_000 }),
  ]);
  expect(paneOf(room.own.view, 'left')).toMatchObject(paper);
  expect(paneOf(room.own.view, 'right')).toMatchObject({ videoPosMs: 7_000, videoPlaying: false });
});
