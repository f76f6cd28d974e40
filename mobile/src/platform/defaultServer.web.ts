export function defaultServerUrl(): string | null {
  return location.origin;
}
