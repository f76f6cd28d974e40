import type { Admission, ServerMessage } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Side } from './panes';
import { disconnected, waitsForConnection } from './connectionSlice';
import { applyMessage, fitViews } from './roomEvents';
import { emptyRoom, type QueuedCommand, type RoomState } from './roomState';
import {
  changeView,
  dropOwnView,
  keepWayBack,
  paused,
  showOwnView,
  shownView,
  viewAt,
  type ViewChange,
} from './roomView';
import { seated, vacated } from './seatSlice';

export const roomSlice = createSlice({
  name: 'room',
  initialState: emptyRoom,
  reducers: {
    admitted: (room, { payload }: PayloadAction<Admission>) => {
      room.meeting = payload.meeting;
      room.shared.view.materialId = payload.shownMaterialId;
    },
    roomRestored: (room, { payload }: PayloadAction<Partial<RoomState>>) => ({
      ...room,
      ...payload,
    }),
    messageReceived: (
      room,
      { payload }: PayloadAction<{ message: ServerMessage; now: number }>,
    ) => {
      applyMessage(room, payload.message, payload.now);
    },
    viewChanged: (room, { payload }: PayloadAction<{ change: ViewChange; now: number }>) => {
      changeView(room, payload.change, payload.now);
      fitViews(room);
    },
    jumpBegan: (room, { payload: { side, now } }: PayloadAction<{ side: Side; now: number }>) => {
      const wasFollowing = !room.own && room.presenterDeviceId !== room.deviceId;
      keepWayBack(room, { side, wasFollowing }, now);
    },
    wentBack: (room, { payload: now }: PayloadAction<number>) => {
      const way = room.waysBack.pop();
      if (!way) return;
      if (way.wasFollowing && room.presenterDeviceId !== room.deviceId) dropOwnView(room, now);
      else showOwnView(room, way.view, now);
    },
    waysBackDropped: (room) => {
      room.waysBack = [];
    },
    syncResumed: (room, { payload: now }: PayloadAction<number>) => {
      if (room.presenterDeviceId !== room.deviceId) dropOwnView(room, now);
      room.lookAhead = room.held = null;
      room.waysBack = [];
    },
    lookAheadBegan: (room, { payload: now }: PayloadAction<number>) => {
      room.lookAhead ??= { view: viewAt(shownView(room), now), at: now };
    },
    lookAheadShared: (room) => {
      if (!room.lookAhead) return;
      // Going back now moves the room, so it leads to no page that was read in private.
      const { view } = room.own ?? room.shared;
      room.waysBack = [{ view: paused(view), side: 'left', wasFollowing: false }];
      room.own = room.lookAhead;
      room.lookAhead = null;
    },
    writingBegan: (room, { payload: now }: PayloadAction<number>) => {
      const followed = { view: paused(viewAt(room.shared, now)), at: now };
      room.held ??= room.lookAhead ?? room.own ?? followed;
    },
    writingPaused: (room) => {
      room.held = null;
    },
    commandQueued: (room, { payload }: PayloadAction<QueuedCommand>) => {
      room.outbox.push(payload);
      // At once, so that the offer can be left on a dead link too.
      if (payload.type === 'handOverAnswer' && !payload.accept) room.offer = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(seated, (_room, { payload }) => ({ ...emptyRoom, deviceId: payload.deviceId }));
    builder.addCase(vacated, () => emptyRoom);
    builder.addCase(disconnected, (room) => {
      room.offer = null;
      if (!room.outbox.every(waitsForConnection))
        room.outbox = room.outbox.filter(waitsForConnection);
    });
  },
});

export const {
  admitted,
  roomRestored,
  messageReceived,
  viewChanged,
  jumpBegan,
  wentBack,
  waysBackDropped,
  syncResumed,
  lookAheadBegan,
  lookAheadShared,
  writingBegan,
  writingPaused,
  commandQueued,
} = roomSlice.actions;
