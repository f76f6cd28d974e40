import type { Admission, ServerMessage, ViewState } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { applyMessage, fitViews } from './roomEvents';
import { emptyRoom, type QueuedCommand, type RoomState } from './roomState';
import {
  changeView,
  dropOwnView,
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
    viewRestored: (room, { payload }: PayloadAction<{ view: ViewState; now: number }>) => {
      showOwnView(room, payload.view, payload.now);
      fitViews(room);
    },
    syncResumed: (room, { payload: now }: PayloadAction<number>) => {
      if (room.presenterDeviceId !== room.deviceId) dropOwnView(room, now);
      room.lookAhead = room.held = null;
    },
    lookAheadBegan: (room, { payload: now }: PayloadAction<number>) => {
      room.lookAhead ??= { view: viewAt(shownView(room), now), at: now };
    },
    lookAheadShared: (room) => {
      room.own = room.lookAhead ?? room.own;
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
    },
  },
  extraReducers: (builder) => {
    builder.addCase(seated, (_room, { payload }) => ({ ...emptyRoom, deviceId: payload.deviceId }));
    builder.addCase(vacated, () => emptyRoom);
  },
});

export const {
  admitted,
  roomRestored,
  messageReceived,
  viewChanged,
  viewRestored,
  syncResumed,
  lookAheadBegan,
  lookAheadShared,
  writingBegan,
  writingPaused,
  commandQueued,
} = roomSlice.actions;
