/** Says that a check cannot run on this machine. CI must run everything, so there it fails. */
export function leaveOut(check: string, reason: string): void {
  const message = `Left out: ${check} (${reason})`;
  if (process.env.CI === 'true') throw new Error(message);
  process.stderr.write(`${message}\n`);
}
