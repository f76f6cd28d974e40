import { Failure } from '../../api/failure';
import type { Transfer } from '../../api/chunks';
import type { Timer } from '../timing';

/** Silence for this long means that the link or the server hangs. */
export const STALL_MS = 5_000;

/** Settles at once on an abort or a stall, since a tablet's cancelled request may never do so. */
export function watched<Result>(
  { signal, onProgress }: Partial<Transfer> & Pick<Transfer, 'signal'>,
  request: (transfer: Transfer) => Promise<Result>,
  patienceMs = STALL_MS,
): Promise<Result> {
  if (signal.aborted) return Promise.reject(new Failure('cancelled'));
  const own = new AbortController();
  let stall: Timer | undefined;
  let cancel: () => void;
  return new Promise<Result>((resolve, reject) => {
    const wait = (): void => {
      clearTimeout(stall);
      stall = setTimeout(() => reject(new Failure('unreachable')), patienceMs);
    };
    const report = (bytes: number): void => {
      if (own.signal.aborted) return;
      wait();
      onProgress?.(bytes);
    };
    cancel = () => reject(new Failure('cancelled'));
    signal.addEventListener('abort', cancel);
    wait();
    request({ signal: own.signal, onProgress: report }).then(resolve, reject);
  }).finally(() => {
    clearTimeout(stall);
    signal.removeEventListener('abort', cancel);
    own.abort();
  });
}
