/** Web Locks would be the tool for this, but browsers withhold them on plain HTTP. */
const channel = new BroadcastChannel('seats');
const ANSWER_MS = 500;

type Message = MessageEvent<{ asks?: string; uses?: string }>;

export function answerOtherTabs(uses: (seatId: string) => boolean): void {
  channel.addEventListener('message', ({ data: { asks } }: Message) => {
    if (asks !== undefined && uses(asks)) channel.postMessage({ uses: asks });
  });
}

export function isUsedByOtherTab(seatId: string): Promise<boolean> {
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(ANSWER_MS);
    signal.addEventListener('abort', () => resolve(false));
    const hear = ({ data }: Message): void => void (data.uses === seatId && resolve(true));
    channel.addEventListener('message', hear, { signal });
    channel.postMessage({ asks: seatId });
  });
}

export function onStoredByOtherTab(listener: (key: string, text: string | null) => void): void {
  addEventListener('storage', ({ key, newValue }) => key !== null && listener(key, newValue));
}
