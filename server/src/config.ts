import { resolve } from 'node:path';
import {
  CEILINGS,
  hostingKeySchema,
  LITE_LIMITS,
  MEBIBYTE,
  type MeetingLimits,
} from '@paperless/shared';
import * as z from 'zod';
import { firstProblemOf, StartupError } from './errors';
import { parseRanges } from './network';

function count(fallback: number): z.ZodDefault<z.ZodCoercedNumber> {
  return z.coerce.number('must be a number').int().positive().default(fallback);
}

function limit(name: keyof MeetingLimits, unit = 1): z.ZodDefault<z.ZodCoercedNumber> {
  const ceiling = CEILINGS[name] / unit;
  const problem = `must be a whole number from 1 to ${ceiling}`;
  const whole = z.coerce.number(problem).int(problem).min(1, problem).max(ceiling, problem);
  return whole.default(LITE_LIMITS[name] / unit);
}

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must start with https://' })
  .transform((text) => new URL(text))
  .refine(
    ({ href, origin }) => href === `${origin}/`,
    'must have no path, since the app is served from the root of its host',
  )
  .transform(({ origin }) => origin);

const settingsSchema = z
  .object({
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(8080),
    HOST: z.string().optional(),
    LAN: z.stringbool('must be true or false').default(false),
    PUBLIC_URL: originSchema.optional(),
    DATA_DIR: z
      .string()
      .default('data')
      .transform((path) => resolve(path)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    WEB_DIR: z.string().optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: z
      .string()
      .default('')
      .transform(parseRanges)
      .refine((ranges) => ranges !== null, 'must list addresses or ranges such as 10.0.0.0/8'),
    HOSTING_KEY: hostingKeySchema.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    MAX_FILES: limit('files'),
    MAX_FILE_MB: limit('fileBytes', MEBIBYTE),
    MAX_DEVICES: limit('devices'),
    MAX_STORAGE_MB: count(20_480),
    MAX_DRAFTS_PER_ADDRESS: count(2_000),
    MAX_SOCKETS_PER_ADDRESS: count(20_000),
    MAX_REQUESTS_PER_MINUTE: count(120_000),
  })
  .refine((all) => (all.TLS_CERT_FILE === undefined) === (all.TLS_KEY_FILE === undefined), {
    error: 'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  });

export type Config = z.infer<typeof settingsSchema>;

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** A blank setting counts as unset, which is how compose files and `.env` pass "no value". */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new StartupError(`Bad setting. ${firstProblemOf(parsed.error)}.`);
  return parsed.data;
}

export function limitsOf({ MAX_FILES, MAX_FILE_MB, MAX_DEVICES }: Config): MeetingLimits {
  return { files: MAX_FILES, fileBytes: MAX_FILE_MB * MEBIBYTE, devices: MAX_DEVICES };
}

export function listenHostOf(config: Config): string {
  return config.HOST ?? (config.LAN || config.TLS_CERT_FILE ? '0.0.0.0' : '127.0.0.1');
}
