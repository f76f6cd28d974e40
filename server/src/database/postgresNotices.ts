import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { Notice } from '../meetings/ports';

const LISTENER_NAME = 'paperless-meeting-listener';
const RELISTEN_MS = 500;

/** Each meeting has its own, so that a node hears only of those that it holds. */
export const channelOf = (meetingId: string): string => `paperless_${meetingId}`;

/** LISTEN and NOTIFY on one connection of their own. What it misses, the sweep reads later. */
export class Notices {
  private client: pg.Client | null = null;
  /** By channel. */
  private readonly listeners = new Map<string, (notice: Notice) => void>();
  private readonly unsent = new Map<string, Notice>();
  private orders: string[] = [];
  private sending: Promise<void> = Promise.resolve();
  private nextSending: Promise<void> | null = null;
  private closed = false;

  constructor(private readonly settings: pg.ClientConfig) {}

  /** Says whether another node is running. */
  async start(): Promise<boolean> {
    const client = await this.connect();
    const others = await client.query(
      `select 1 from pg_stat_activity
       where datname = current_database() and application_name = $1 and pid <> pg_backend_pid()`,
      [LISTENER_NAME],
    );
    return others.rows.length > 0;
  }

  listen(meetingId: string, listener: (notice: Notice) => void): Promise<void> {
    this.listeners.set(channelOf(meetingId), listener);
    return this.order('listen', channelOf(meetingId));
  }

  unlisten(meetingId: string): void {
    this.listeners.delete(channelOf(meetingId));
    void this.order('unlisten', channelOf(meetingId));
  }

  tell(notice: Notice): void {
    this.unsent.set(channelOf(notice.meetingId), notice);
    void this.sendSoon();
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.client?.end();
  }

  private order(verb: 'listen' | 'unlisten', channel: string): Promise<void> {
    this.orders.push(`${verb} ${pg.escapeIdentifier(channel)}`);
    return this.sendSoon();
  }

  /** One statement is under way at a time, so under load each carries much. */
  private sendSoon(): Promise<void> {
    this.nextSending ??= this.sending.then(() => {
      this.nextSending = null;
      this.sending = this.send();
      return this.sending;
    });
    return this.nextSending;
  }

  private async send(): Promise<void> {
    const { client, orders } = this;
    const channels = [...this.unsent.keys()];
    const texts = [...this.unsent.values()].map((notice) => JSON.stringify(notice));
    this.orders = [];
    this.unsent.clear();
    try {
      if (orders.length > 0) await client?.query(orders.join(';'));
      if (texts.length === 0) return;
      await client?.query({
        name: 'tell',
        text: `select count(pg_notify(channel, notice))
               from unnest($1::text[], $2::text[]) as told (channel, notice)`,
        values: [channels, texts],
      });
    } catch {
      void client?.end();
    }
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client({ ...this.settings, application_name: LISTENER_NAME });
    client.on('error', () => void client.end());
    client.on('notification', ({ channel, payload }) => {
      if (payload) this.listeners.get(channel)?.(JSON.parse(payload) as Notice);
    });
    await client.connect();
    client.once('end', () => void this.connectAgain());
    this.client = client;
    for (const channel of this.listeners.keys()) void this.order('listen', channel);
    if (this.closed) await client.end();
    return client;
  }

  private async connectAgain(): Promise<void> {
    this.client = null;
    while (!this.closed && !this.client) {
      await pause(RELISTEN_MS);
      await Promise.allSettled([this.connect()]);
    }
  }
}
