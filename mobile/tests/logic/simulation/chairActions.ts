// Papers, the door, breaks and the rest of chairing a meeting.
import { newId } from './Device';
import { byOrganiser, byPresenter, command, paper, pick, type Action } from './moves';

const handOut: Action = (world, device, n) => {
  const { room, state } = device;
  if (!room) return;
  const replaces = n % 2 === 0 ? pick(state.room.meeting.materials, n)?.id : undefined;
  const withheldFrom = n % 5 === 0 ? [pick(world.devices, n).id] : undefined;
  const file = paper(newId(), 1 + (n % 9));
  void device.attempt(room.uploads.send(file, { replaces, withheldFrom }));
};

/** What the organiser does to the device whose step it is. */
function toDevice(make: (deviceId: string, n: number) => Parameters<typeof command>[0]): Action {
  return (world, device, n) => byOrganiser(command(make(device.id, n)))(world, device, n);
}

export const CHAIR_ACTIONS = {
  handOut: [5, byOrganiser(handOut)],
  offerPaper: [2, byPresenter((world, device, n) => handOut(world, device, 10 * n + 1))],
  answerPaper: [
    3,
    byOrganiser(
      command(({ meeting }, n) => {
        const materialId = pick(meeting.incoming, n)?.material.id;
        return materialId && { type: n % 3 > 0 ? 'materialAccept' : 'materialCancel', materialId };
      }),
    ),
  ],
  withdrawPaper: [
    2,
    byOrganiser(
      command(({ meeting }, n) => {
        const materialId = pick(meeting.materials, n)?.id;
        return materialId && { type: 'materialWithdraw', materialId };
      }),
    ),
  ],
  reorderPapers: [
    1,
    byOrganiser(
      command(({ meeting }) => ({
        type: 'materialOrder',
        materialIds: meeting.materials.map(({ id }) => id).reverse(),
      })),
    ),
  ],
  withhold: [
    3,
    toDevice((deviceId, n) => ({ meeting }) => {
      const materialId = pick(meeting.materials, n)?.id;
      const deviceIds = n % 3 > 0 ? [deviceId] : [];
      return materialId && { type: 'materialWithhold', materialId, deviceIds };
    }),
  ],

  setDoor: [2, byOrganiser(command((_room, n) => ({ type: 'door', askToAdmit: n % 2 === 0 })))],
  answerDoor: [
    4,
    byOrganiser(
      command(({ door }, n) => ({
        type: 'doorAnswer',
        deviceIds: door.waiting.map(({ deviceId }) => deviceId),
        admit: n % 4 > 0,
      })),
    ),
  ],
  freeSeat: [2, toDevice((deviceId) => () => ({ type: 'freeSeat', deviceId }))],
  rename: [
    1,
    toDevice((deviceId, n) => () => ({ type: 'rename', deviceId, displayName: `N${n % 3}` })),
  ],

  setVoting: [
    2,
    toDevice((deviceId, n) => () => ({ type: 'voting', deviceId, voting: n % 2 > 0 })),
  ],
  withdrawVote: [
    1,
    byPresenter(
      command(({ votes }) =>
        votes.map(({ id }) => ({ type: 'voteWithdraw', voteId: id }) as const).at(-1),
      ),
    ),
  ],
  toggleBreak: [
    2,
    byOrganiser(
      command((room, n) => (room.break ? { type: 'breakEnd' } : { type: 'break', minutes: 1 + n })),
    ),
  ],
  keepOpen: [1, command(() => ({ type: 'keepOpen' }))],
  chooseItem: [
    1,
    byPresenter(command((_room, n) => ({ type: 'agendaItem', agendaItem: pick([0, null], n) }))),
  ],
  takeBack: [1, byOrganiser(command(() => ({ type: 'takeBack' })))],
  handBack: [1, byPresenter(command(() => ({ type: 'handBack' })))],
  withdrawOffer: [1, byPresenter(command(() => ({ type: 'handOverWithdraw' })))],
  removePage: [
    1,
    command(({ whiteboard }, n) => ({
      type: 'whiteboardPageRemove',
      pageId: pick(whiteboard, n)?.id ?? newId(),
    })),
  ],
} satisfies Record<string, [weight: number, action: Action]>;
