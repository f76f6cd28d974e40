/** A tablet runs the app once. */
export function answerOtherTabs(_uses: (seatId: string) => boolean): void {}

export async function isUsedByOtherTab(_seatId: string): Promise<boolean> {
  return false;
}

export function onStoredByOtherTab(_listener: (key: string, text: string | null) => void): void {}
