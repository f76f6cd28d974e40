import {
  healthSchema,
  LITE_LIMITS,
  meetingLimitsSchema,
  type MeetingLimits,
} from '@paperless/shared';
import { keyValue } from '../device/keyValue';
import { request } from './http';

const TIMEOUT_MS = 5_000;

const keyOf = (serverUrl: string): string => `limits:${serverUrl}`;

/** What this server said last, so that the Library's badges are right without a connection too. */
export async function rememberedLimits(serverUrl: string): Promise<MeetingLimits> {
  const json = await keyValue.getItem(keyOf(serverUrl));
  return meetingLimitsSchema.safeParse(JSON.parse(json ?? 'null')).data ?? LITE_LIMITS;
}

export async function fetchLimits(serverUrl: string): Promise<MeetingLimits> {
  const health = { url: `${serverUrl}/health`, timeout: TIMEOUT_MS };
  const { limits } = await request(healthSchema.pick({ limits: true }), health);
  keyValue.setItem(keyOf(serverUrl), JSON.stringify(limits)).catch(() => undefined);
  return limits;
}
