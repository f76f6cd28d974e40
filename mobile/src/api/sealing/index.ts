import type { Admission, Credentials } from '@paperless/shared';
import {
  convertAgenda,
  convertInfo,
  convertMaterial,
  convertVote,
  keyCheckOf,
  keyHashOf,
  opener,
  sealCredentials,
  sealer,
} from '@paperless/shared/sealing';
import type { OpenChannel } from '../MeetingChannel';
import type { MeetingsApi, SeatAddress } from '../meetings';
import { withWholeWhiteboard } from '../wholeWhiteboard';
import { Keyring, type KeyringPorts } from './Keyring';
import { SealedChannel } from './SealedChannel';

export interface Wire {
  api: MeetingsApi;
  openChannel: OpenChannel;
}

export interface SealingPorts extends KeyringPorts {
  /** Shown in place of a text that does not open. */
  damagedText: () => string;
}

export type Keys = Pick<
  Keyring,
  'createMeetingKey' | 'meetingKey' | 'destroy' | 'forget' | 'destroyRecordKey'
>;

/** The one place where the app's words become ciphertext and back. */
export function withSealing(
  { api, openChannel }: Wire,
  ports: SealingPorts,
): Wire & { keys: Keys } {
  const keyring = new Keyring(ports);

  /** Undefined if there is nothing to confide, which spares asking for the server's key. */
  async function confide(
    seat: SeatAddress,
    deviceId: string,
    credentials: Credentials,
  ): Promise<string | undefined> {
    if (!Object.values(credentials).some(Boolean)) return undefined;
    const [{ publicKey }, serverKey] = await Promise.all([
      keyring.pair(seat),
      api.publicKey(seat.serverUrl),
    ]);
    const bearer = {
      meetingId: seat.meetingId,
      deviceId,
      keyHash: keyHashOf(seat.seatKey),
      publicKey,
    };
    return sealCredentials(await ports.loadWrapping(), serverKey, bearer, credentials);
  }

  function opened(seat: SeatAddress, admission: Admission): Admission {
    if (admission.meeting.keyCheck === null) return admission;
    const codec = opener(keyring.contentKeys(seat), ports.damagedText);
    return { ...admission, meeting: convertInfo(codec, admission.meeting) };
  }

  const sealedApi: MeetingsApi = {
    ...api,

    async create(seat, { passwordHash, ...draft }, hostingKey) {
      const meetingKey = await keyring.createMeetingKey(seat);
      const codec = sealer(keyring.contentKeys(seat));
      const { publicKey } = await keyring.pair(seat);
      const request = {
        ...draft,
        agenda: convertAgenda(codec, draft.agenda),
        materials: draft.materials.map((material) => convertMaterial(codec, material)),
        passwordHash: null,
        publicKey,
        credentials: await confide(seat, draft.hostDeviceId, { passwordHash, hostingKey }),
        sealing: {
          keyCheck: keyCheckOf(meetingKey),
          wrappedKey: await keyring.wrapFor(seat, publicKey, meetingKey),
        },
      };
      return api.create(seat, request);
    },

    open: async (seat) => opened(seat, await api.open(seat)),

    async join(seat, { password, ...device }) {
      const credentials = await confide(seat, device.deviceId, { password });
      const { publicKey } = await keyring.pair(seat);
      return opened(seat, await api.join(seat, { ...device, publicKey, credentials }));
    },

    async missed(seat) {
      const [record, keys] = await Promise.all([api.missed(seat), keyring.recordKeys(seat)]);
      const codec = opener(keys, ports.damagedText);
      return { ...record, votes: record.votes.map((vote) => convertVote(codec, vote)) };
    },
  };

  return {
    api: sealedApi,
    openChannel: withWholeWhiteboard(
      (seat, listener) =>
        new SealedChannel(openChannel, keyring, ports.damagedText, seat, listener),
    ),
    keys: keyring,
  };
}
