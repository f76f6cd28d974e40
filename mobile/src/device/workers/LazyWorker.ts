import { wrap, type Remote } from 'comlink';

/** The worker's script could not be fetched. The next call tries again. */
export class WorkerMissing extends Error {}

/** A worker that starts when it is first called. Its first message says that it runs. */
export class LazyWorker<Api> {
  private running: { worker: Worker; api: Promise<Remote<Api>> } | undefined;
  private readonly unanswered = new Set<(error: Error) => void>();

  constructor(private readonly create: () => Worker) {}

  run<Result>(work: (api: Remote<Api>) => Promise<Result>): Promise<Result> {
    const { api } = (this.running ??= this.start());
    return new Promise((resolve, reject) => {
      this.unanswered.add(reject);
      void api
        .then(work)
        .then(resolve, reject)
        .finally(() => this.unanswered.delete(reject));
    });
  }

  /** Frees all that it has seen, and rejects the calls that it is in. */
  stop(reason = new Error('The worker was stopped')): void {
    this.running?.worker.terminate();
    this.running = undefined;
    for (const reject of this.unanswered) reject(reason);
    this.unanswered.clear();
  }

  private start(): NonNullable<typeof this.running> {
    const worker = this.create();
    worker.onerror = () => this.stop(new WorkerMissing());
    const api = new Promise<Remote<Api>>((resolve) => {
      worker.onmessage = () => resolve(wrap<Api>(worker));
    });
    return { worker, api };
  }
}
