import { characterCount, LIMITS, tidyText } from '@paperless/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DeviceState {
  id: string;
  name: string;
  /** The server's origin. Null on a tablet that has not been given one. */
  serverUrl: string | null;
}

export function isDeviceName(typed: string): boolean {
  const length = characterCount(tidyText(typed));
  return length > 0 && length <= LIMITS.deviceNameChars;
}

const initialState: DeviceState = { id: '', name: '', serverUrl: null };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    /** Fills in whatever was not stored. */
    deviceDefaulted: (stored, { payload }: PayloadAction<DeviceState>) => {
      stored.id ||= payload.id;
      stored.name ||= payload.name;
      stored.serverUrl ??= payload.serverUrl;
    },
    deviceRenamed: (device, { payload }: PayloadAction<string>) => {
      device.name = payload;
    },
    serverChosen: (device, { payload }: PayloadAction<string>) => {
      device.serverUrl = payload;
    },
  },
});

export const { deviceDefaulted, deviceRenamed, serverChosen } = deviceSlice.actions;
