import type { Client, Event } from '@bugsnag/expo';
import Constants from 'expo-constants';

interface Settings {
  apiKey?: string;
  /** For a Bugsnag that an organisation runs itself. */
  endpoints?: { notify: string; sessions: string };
}

let client: Client | undefined;

/** A message can quote anything, so only the kind of error and its place in the code are sent. */
function withoutContent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
    for (const frame of error.stacktrace) frame.file = frame.file?.replace(/^.*[/\\]/, '');
  }
  // Where Bugsnag describes a thrown value that is no Error.
  for (const section of ['error', 'error cause']) event.clearMetadata(section);
}

/** Without a key in the build, Bugsnag is not even loaded. */
export async function startCrashReports(): Promise<void> {
  const { apiKey, endpoints } = (Constants.expoConfig?.extra?.bugsnag ?? {}) as Settings;
  if (!apiKey || client) return;
  const { default: Bugsnag } = await import('@bugsnag/expo');
  client = Bugsnag.start({
    apiKey,
    ...(endpoints && { endpoints }),
    // Breadcrumbs would carry console text and addresses.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    autoTrackSessions: false,
    logger: null,
    onError: withoutContent,
  });
}

export function reportCrash(error: Error): void {
  client?.notify(error);
}
