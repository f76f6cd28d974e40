import { afterAll, beforeAll, describe } from 'vitest';
import { BACKENDS, type Backend } from './contract/backends';
import { deadlineContract } from './contract/deadlines';
import { roomEventContract } from './contract/roomEvents';
import { seatContract } from './contract/seats';

describe.each(Object.entries(BACKENDS))('MeetingChannel on %s', (_name, start) => {
  let backend: Backend;
  beforeAll(async () => {
    backend = await start();
  });
  afterAll(() => backend.server.stop());

  seatContract(() => backend);
  roomEventContract(() => backend);
  deadlineContract(() => backend);
});
