const values = new Map<string, unknown>();

/** What was last remembered under the name. It outlives the screens, and a browser's reload. */
export function recall<Value>(name: string): Value | undefined {
  return values.get(name) as Value | undefined;
}

/** Takes plain data, or undefined to forget. */
export function remember(name: string, value: unknown): void {
  values.set(name, value);
}
