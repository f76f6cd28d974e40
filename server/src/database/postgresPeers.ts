import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { Peers } from './database';

export const CHANNEL = 'paperless_meeting';
const LISTENER_NAME = 'paperless-meeting-listener';
const RELISTEN_MS = 500;

/** LISTEN and NOTIFY on one connection of their own. What it misses, the sweep reads later. */
export class PostgresPeers implements Peers {
  foundRunning = false;
  private client: pg.Client | null = null;
  private listener: ((notice: string) => void) | null = null;
  private readonly unsent = new Map<string, string>();
  private sending = false;
  private closed = false;

  constructor(private readonly settings: pg.ClientConfig) {}

  async start(): Promise<void> {
    const client = await this.listen();
    const others = await client.query(
      `select 1 from pg_stat_activity
       where datname = current_database() and application_name = $1 and pid <> pg_backend_pid()`,
      [LISTENER_NAME],
    );
    this.foundRunning = others.rows.length > 0;
  }

  onNotice(listener: (notice: string) => void): void {
    this.listener = listener;
  }

  tell(subject: string, notice: string): void {
    this.unsent.set(subject, notice);
    if (!this.sending) void this.sendUnsent();
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.client?.end();
  }

  /** One statement is under way at a time, so under load each carries many notices. */
  private async sendUnsent(): Promise<void> {
    this.sending = true;
    while (this.client && this.unsent.size > 0) {
      const { client } = this;
      const notices = [...this.unsent.values()];
      this.unsent.clear();
      await client
        .query({
          name: 'tell',
          text: 'select count(pg_notify($1, notice)) from unnest($2::text[]) as notice',
          values: [CHANNEL, notices],
        })
        .catch(() => client.end());
    }
    this.unsent.clear();
    this.sending = false;
  }

  private async listen(): Promise<pg.Client> {
    const client = new pg.Client({ ...this.settings, application_name: LISTENER_NAME });
    client.on('error', () => void client.end());
    client.on('notification', ({ payload }) => payload && this.listener?.(payload));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => void this.listenAgain());
    this.client = client;
    if (this.closed) await client.end();
    return client;
  }

  private async listenAgain(): Promise<void> {
    this.client = null;
    while (!this.closed && !this.client) {
      await pause(RELISTEN_MS);
      await Promise.allSettled([this.listen()]);
    }
  }
}
