export type Point = [x: number, y: number];

/** The little that WebDriver and Puppeteer have to do for a test. */
export interface Engine {
  goTo(url: string): Promise<unknown>;
  /** Runs a function in the page, and waits for its promise. */
  evaluate<Argument, Result>(
    work: (argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result>;
  /** Presses the mouse at the first point and lets go at the last. */
  stroke(...points: Point[]): Promise<unknown>;
  type(text: string): Promise<unknown>;
  /** Answers the file input that is in the page. */
  chooseFiles(paths: string[]): Promise<unknown>;
  screenshot(): Promise<Buffer>;
  close(): Promise<unknown>;
}

export interface EngineKind {
  name: string;
  isInstalled: boolean;
  /** `home` is a scratch folder. All traffic goes to the SOCKS proxy on that loopback port. */
  start(home: string, socksPort: number): Promise<Engine>;
}

export const WINDOW = { width: 1280, height: 800 };
