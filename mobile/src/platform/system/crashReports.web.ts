// Bugsnag's Expo client does not run in a browser, and the web build contacts only its own server.

export async function startCrashReports(): Promise<void> {}

export function reportCrash(_error: Error): void {}
