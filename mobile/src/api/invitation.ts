import { healthSchema, idSchema } from '@paperless/shared';
import { request } from './http';
import type { MeetingAddress } from './meetings';
import { originsOf, parseUrl, tidyAddress } from './serverAddress';

const APP_LINK = 'paperless-meeting://join';
/** Whatever follows the id is the punctuation of the sentence in which the link stood. */
const ID = /^[0-9a-f-]{36}/;

const AS_SCREEN = '/screen';

export interface Invited extends MeetingAddress {
  /** The link is for a projector. */
  screen?: true;
}

const HEALTH_TIMEOUT_MS = 2_000;

/** The address that the server knows to work for other devices, or else this device's own. */
export function fetchInviteUrl(serverUrl: string): Promise<string> {
  const health = { url: `${serverUrl}/health`, timeout: HEALTH_TIMEOUT_MS };
  return request(healthSchema.pick({ inviteUrl: true }), health).then(
    ({ inviteUrl = '' }) => originsOf(inviteUrl)[0] ?? serverUrl,
    () => serverUrl,
  );
}

export function browserLink({ serverUrl, meetingId }: MeetingAddress): string {
  return `${serverUrl}/join/${meetingId}`;
}

export function screenLink(address: MeetingAddress): string {
  return browserLink(address) + AS_SCREEN;
}

export function appLink({ serverUrl, meetingId }: MeetingAddress): string {
  return `${APP_LINK}?server=${encodeURIComponent(serverUrl)}&meeting=${meetingId}`;
}

function partsOf(link: string): [server: string, meeting: string] | null {
  if (link.startsWith(APP_LINK)) {
    const query = parseUrl(link)?.searchParams;
    return [query?.get('server') ?? '', query?.get('meeting') ?? ''];
  }
  const [, server, meeting = ''] = /^(.+?)\/join(?:\/(.*))?$/.exec(link) ?? [];
  return server === undefined ? null : [server, meeting];
}

/** The server that a text names, be it an address or either kind of link. */
export function serverPartOf(text: string): string {
  return partsOf(tidyAddress(text))?.[0] ?? text;
}

/** Null for a link that is no invitation; 'broken' for one that was cut short or mistyped. */
export function readInvitation(link: string): Invited | 'broken' | null {
  const parts = partsOf(tidyAddress(link));
  if (!parts) return null;
  const [serverUrl] = originsOf(parts[0]);
  const meetingId = idSchema.safeParse(ID.exec(parts[1])?.[0]).data;
  if (!serverUrl || !meetingId) return 'broken';
  const isScreen = parts[1].startsWith(meetingId + AS_SCREEN);
  return { serverUrl, meetingId, ...(isScreen && { screen: true }) };
}
