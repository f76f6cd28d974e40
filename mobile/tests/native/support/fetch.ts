import type { AppProcess } from './appProcess';

/** As much of Expo's `fetch` as the app uses: a GET whose body is read as it arrives. */
export function createFetch(app: AppProcess) {
  return (url: string, { headers, signal }) =>
    new Promise((resolve, reject) => {
      const pieces = [];
      let wake = () => {};
      const push = (piece) => {
        pieces.push(piece);
        wake();
      };
      const read = async () => {
        while (pieces.length === 0 || !app.alive)
          await new Promise<void>((woken) => (wake = woken));
        const piece = pieces.shift();
        if (piece.error) throw piece.error;
        return piece;
      };
      const { done, cancel } = app.network.exchange({
        url,
        headers,
        onResponse: ({ statusCode }) => {
          if (app.alive) resolve({ ok: statusCode < 300, body: { getReader: () => ({ read }) } });
        },
        onData: (chunk) => push({ done: false, value: new Uint8Array(chunk) }),
      });
      signal.addEventListener('abort', cancel);
      done.then(
        () => push({ done: true }),
        (error) => {
          reject(error);
          // Nothing promises that a read settles once its request is cancelled.
          if (!signal.aborted) push({ error });
        },
      );
    });
}
