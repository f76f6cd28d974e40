import { openingView, type Admission, type ServerMessage, type ViewState } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { applyMessage } from './roomEvents';
import { emptyRoom, type QueuedCommand, type RoomState, type TimedView } from './roomState';
import { seated, vacated } from './seatSlice';

export type ViewChange = Partial<Omit<ViewState, 'seq' | 'meetingId'>>;

/** The view as it stands now: a playing video has moved on. */
export function viewAt({ view, at }: TimedView, now: number): ViewState {
  return view.videoPlaying
    ? { ...view, videoPosMs: view.videoPosMs + Math.max(0, now - at) }
    : view;
}

function changedView(room: RoomState, change: ViewChange, now: number): ViewState {
  const shown = viewAt(room.own ?? room.shared, now);
  const { materialId = shown.materialId } = change;
  if (materialId === shown.materialId) return { ...shown, ...change };
  const { split, rightMaterialId, rightPage, paneAspect } = shown;
  const page = room.lastPages[materialId] ?? 1;
  return {
    ...openingView(materialId),
    page,
    split,
    rightMaterialId,
    rightPage,
    paneAspect,
    ...change,
  };
}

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
      const view = changedView(room, payload.change, payload.now);
      room.own = { view, at: payload.now };
      room.lastPages[view.materialId] = view.page;
    },
    syncResumed: (room) => {
      if (room.presenterDeviceId !== room.deviceId) room.own = null;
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

export const { admitted, roomRestored, messageReceived, viewChanged, syncResumed, commandQueued } =
  roomSlice.actions;
