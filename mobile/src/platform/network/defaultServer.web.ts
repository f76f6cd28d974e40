export function defaultServerUrl(): string | null {
  return location.origin;
}

export const SERVER_IS_FIXED: boolean = true;
