export interface ProcessUsage {
  cpuMicros: number;
  heapBytes: number;
  residentBytes: number;
}

/** What this process has used so far. `collect` needs Node's --expose-gc. */
export function usage(collect: boolean): ProcessUsage {
  // Buffers are freed in the background after one collection, and certainly by the end of the next.
  for (let round = collect ? 2 : 0; round > 0; round--) globalThis.gc?.();
  const { user, system } = process.cpuUsage();
  const { heapUsed, rss } = process.memoryUsage();
  return { cpuMicros: user + system, heapBytes: heapUsed, residentBytes: rss };
}
