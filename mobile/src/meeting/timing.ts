export type Timer = ReturnType<typeof setTimeout>;

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
