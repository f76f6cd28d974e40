import { randomBytes } from 'node:crypto';
import type { MeetingLimits } from '@paperless/shared';
import { Files } from './files';
import type { NodeContext } from './ports';
import { Quotas, type QuotaSettings } from './quotas';
import { Rooms } from './rooms';
import { MeetingService } from './service';
import { Sweeper } from './sweeper';

/** A server without its transport and its database. */
export interface MeetingNode {
  rooms: Rooms;
  sweeper: Sweeper;
  service: MeetingService;
  files: Files;
}

export function assembleNode(
  ports: Omit<NodeContext, 'nodeId'>,
  settings: QuotaSettings,
  limits: MeetingLimits,
): MeetingNode {
  const node = { ...ports, nodeId: randomBytes(6).toString('base64url') };
  const rooms = new Rooms(node, new Quotas(settings, node.store));
  return {
    rooms,
    sweeper: new Sweeper(node, rooms),
    service: new MeetingService(rooms, limits),
    files: new Files(rooms),
  };
}
