// What the simulation's actions are made of.
import type { RoomCommand } from '@paperless/shared';
import { sourceOf } from '../../../src/device/files/byteSource';
import type { PlannedFile } from '../../../src/meeting/papers/outgoing';
import type { RoomState } from '../../../src/store/roomState';
import { selectPresents } from '../../../src/store/selectors';
import type { Device } from './Device';
import { ON_RECORD, type World } from './World';

/** `n` is any whole number, from which an action picks its details. */
export type Action = (world: World, device: Device, n: number) => void;

export const pick = <Item>(items: readonly Item[], n: number): Item => items[n % items.length];

export function command(make: (room: RoomState, n: number) => RoomCommand | undefined): Action {
  return (world, device, n) => {
    const made = device.room && make(device.state.room, n);
    if (made) world.send(device, made);
  };
}

/** Hands the action to a device that believes it presents, which may be out of date. */
export function byPresenter(action: Action): Action {
  return (world, device, n) => {
    const presenters = world.devices.filter(({ room, state }) => room && selectPresents(state));
    action(world, pick(presenters, n) ?? device, n);
  };
}

/** Hands the action to a device that is in the room as its organiser. */
export function byOrganiser(action: Action): Action {
  return (world, device, n) => {
    const organisers = world.devices.filter(({ room }) => room?.seat.hosts);
    action(world, pick(organisers, n) ?? device, n);
  };
}

/** Its content is its name, so that a device's copy shows which version it is. */
export function paper(label: string, pageCount: number): PlannedFile {
  const name = `${ON_RECORD} ${label}.pdf`;
  return { name, kind: 'pdf', pageCount, source: sourceOf(new TextEncoder().encode(name)) };
}
