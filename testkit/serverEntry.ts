// The real server on a clock that its parent process can move.
import { runCommand } from '../server/src/command';
import type { RunningServer } from '../server/src/server';
import { hearAcrossJump, type ClockJump } from './clockJump';
import { usage, type ProcessUsage } from './serverUsage';

export type ServerOrder =
  | { type: 'hold' }
  | ({ type: 'shift'; ms: number } & ClockJump)
  | { type: 'sleep'; ms: number }
  | { type: 'sweep' }
  | { type: 'inspect'; collect: boolean };

export interface ServerInsides extends ProcessUsage {
  rooms: number;
  sockets: number;
  bufferBytes: number;
}

let aheadMs = Number(process.env.TEST_CLOCK_AHEAD_MS ?? 0);
const now = (): number => Date.now() + aheadMs;

async function obey(server: RunningServer, order: ServerOrder): Promise<ServerInsides | void> {
  const { sweeper, gateway, rooms } = server;
  switch (order.type) {
    case 'hold':
      return sweeper.stop();
    case 'shift':
      aheadMs += order.ms;
      hearAcrossJump(rooms, order);
      return sweeper.savePulses();
    case 'sleep': {
      const machineTime = Date.now;
      Date.now = (): number => machineTime() + order.ms;
      return;
    }
    case 'sweep':
      await sweeper.sweep();
      return sweeper.start();
    case 'inspect':
      return {
        rooms: rooms.all().length,
        sockets: gateway.sockets.size,
        ...usage(order.collect),
        bufferBytes: process.memoryUsage().arrayBuffers,
      };
  }
}

void runCommand({ now }).then((server) => {
  if (!server) return process.disconnect?.();
  process.on('disconnect', () => process.exit());
  process.on('message', (order: ServerOrder) => {
    void obey(server, order).then((answer) => process.send?.({ answer }));
  });
  process.send?.({ answer: server.address.port });
});
