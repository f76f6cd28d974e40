import { openingView } from '@paperless/shared';
import { expect, test } from 'vitest';
import { messageReceived, roomSlice, syncResumed, viewChanged } from '../../src/store/roomSlice';
import { emptyRoom } from '../../src/store/roomState';
import { selectShownView } from '../../src/store/selectors';

const state = (seq: number, page: number) =>
  messageReceived({
    message: { type: 'viewstate', view: { ...openingView('a'), seq, page } },
    now: 0,
  });

function pageAfter(...actions) {
  const room = actions.reduce(roomSlice.reducer, emptyRoom);
  return selectShownView({ room }).view.page;
}

test('a synced device applies a state only if its seq is greater than the last', () => {
  expect(pageAfter(state(5, 2), state(5, 3), state(4, 4))).toBe(2);
  expect(pageAfter(state(5, 2), state(6, 3))).toBe(3);
});

test('a free device ignores states, and takes the latest when it syncs again', () => {
  const free = [state(1, 2), viewChanged({ change: { page: 9 }, now: 0 }), state(2, 3)];
  expect(pageAfter(...free)).toBe(9);
  expect(pageAfter(...free, syncResumed())).toBe(3);
});
