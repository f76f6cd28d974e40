import type { Client, Event } from '@bugsnag/expo';
import Constants from 'expo-constants';

interface Settings {
  apiKey?: string;
  /** For a Bugsnag that an organisation runs itself. */
  endpoints?: { notify: string; sessions: string };
}

/** Where Bugsnag copies a thrown value that is no Error. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

let client: Client | undefined;

/** A message can quote anything, so only the kind of error and its place in the code are sent. */
function withoutContent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
    for (const frame of error.stacktrace) frame.file = frame.file?.replace(/^.*[/\\]/, '');
  }
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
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
