import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Invited } from '../api/invitation';

/** A link that opened the app and has not been answered yet. */
export type Invitation = Invited | 'broken' | null;

export const invitationSlice = createSlice({
  name: 'invitation',
  initialState: null as Invitation,
  reducers: { invitationChanged: (_old, { payload }: PayloadAction<Invitation>) => payload },
});

export const { invitationChanged } = invitationSlice.actions;
