import type { AppState } from '../../store';

export const selectMayVote = ({ room }: AppState): boolean =>
  room.attendees.find(({ deviceId }) => deviceId === room.deviceId)?.voting ?? true;

const NO_AGENDA: string[] = [];

export const selectAgenda = ({ room }: AppState): string[] => room.meeting?.agenda ?? NO_AGENDA;
