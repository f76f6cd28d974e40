import { fork, type ChildProcess } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ClockJump } from './clockJump';
import { repositoryRoot } from './repository';
import { serverBundle } from './serverBundle';
import type { ServerInsides, ServerOrder } from './serverEntry';

export interface TestServerOptions {
  /** Settings such as DATABASE_URL or HOSTING_KEY. The web build is served if there is one. */
  env?: Record<string, string>;
  args?: string[];
}

/** The real server in a child process, on a free loopback port and a temporary data folder. */
export class TestServer {
  port = 0;
  readonly dataDir: string;
  private readonly home = mkdtempSync(join(tmpdir(), 'paperless-server-'));
  private child!: ChildProcess;
  private exited: Promise<unknown> = Promise.resolve();
  private output = '';
  private aheadMs = 0;

  constructor(private readonly options: TestServerOptions) {
    this.dataDir = options.env?.DATA_DIR ?? join(this.home, 'data');
  }

  get url(): string {
    return `${this.options.env?.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${this.port}`;
  }

  get pid(): number {
    return this.child.pid ?? 0;
  }

  /** All that the server has printed, over all its runs. */
  logs(): string {
    return this.output;
  }

  /** Moves the clock as if the server had been running, and resolves after a sweep. */
  advanceClock(ms: number, jump?: ClockJump): Promise<void> {
    return TestServer.advanceClocks([this], ms, jump);
  }

  /** The same for nodes that share a database. They then sweep at the same moment. */
  static async advanceClocks(nodes: TestServer[], ms: number, jump?: ClockJump): Promise<void> {
    const shift: ServerOrder = { type: 'shift', ms, ...jump };
    for (const order of [{ type: 'hold' }, shift, { type: 'sweep' }] as const) {
      await Promise.all(nodes.map((node) => node.order(order)));
    }
    for (const node of nodes) node.aheadMs += ms;
  }

  /** Moves the clock as if the machine had slept, and resolves after a sweep. */
  async sleep(ms: number): Promise<void> {
    for (const order of [{ type: 'hold' }, { type: 'sleep', ms }, { type: 'sweep' }] as const) {
      await this.order(order);
    }
    this.aheadMs += ms;
  }

  /** No deadline applies and nothing is erased in steps, until the clock moves or it restarts. */
  async holdSweeps(): Promise<void> {
    await this.order({ type: 'hold' });
  }

  /** With `collect`, garbage is collected first. */
  inspect(collect = false): Promise<ServerInsides> {
    return this.order({ type: 'inspect', collect }) as Promise<ServerInsides>;
  }

  /** Resolves with the exit code. The data folder stays. */
  async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    this.child.kill(signal);
    await this.exited;
    return this.child.exitCode;
  }

  /** Kills the server if it runs, and starts it on the same port with its clock moved on. */
  async restart({ downForMs = 0 } = {}): Promise<void> {
    await this.kill();
    this.aheadMs += downForMs;
    await this.start();
  }

  async stop(): Promise<void> {
    await this.kill();
    rmSync(this.home, { recursive: true, force: true });
  }

  /** Rejects with the server's output if it refuses to start. */
  async start(): Promise<void> {
    const env = {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: String(this.port),
      DATA_DIR: this.dataDir,
      WEB_DIR: join(repositoryRoot, 'dist/web'),
      TEST_CLOCK_AHEAD_MS: String(this.aheadMs),
      ...this.options.env,
    };
    const child = fork(serverBundle(), this.options.args, {
      cwd: this.home,
      env: env as unknown as NodeJS.ProcessEnv,
      execArgv: ['--expose-gc'],
      silent: true,
    });
    this.child = child;
    this.exited = new Promise((resolve) => child.once('close', resolve));
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
    this.port = (await this.answer()) as number;
  }

  private order(order: ServerOrder): Promise<unknown> {
    this.child.send(order);
    return this.answer();
  }

  private answer(): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.child.once('message', ({ answer }: { answer: unknown }) => resolve(answer));
      void this.exited.then(() => reject(new Error(this.output)));
    });
  }
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const server = new TestServer(options);
  try {
    await server.start();
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
