export interface ProcessUsage {
  cpuMicros: number;
  heapBytes: number;
  residentBytes: number;
}

/** What this process has used so far. `collect` needs Node's --expose-gc. */
export function usage(collect: boolean): ProcessUsage {
  if (collect) globalThis.gc?.();
  const { user, system } = process.cpuUsage();
  const { heapUsed, rss } = process.memoryUsage();
  return { cpuMicros: user + system, heapBytes: heapUsed, residentBytes: rss };
}
