import { refusalSchema } from '@paperless/shared';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { Failure, withKnownCode } from './failure';

const TIMEOUT_MS = 8_000;

export function bearer(seatKey: string): Record<string, string> {
  return { Authorization: `Bearer ${seatKey}` };
}

async function exchange(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const response = await axios
    .request<unknown>({ timeout: TIMEOUT_MS, validateStatus: null, ...config })
    .catch((error: unknown) => {
      throw new Failure(axios.isCancel(error) ? 'cancelled' : 'unreachable');
    });
  if (response.status < 400) return response;
  const body = response.status < 500 ? withKnownCode(response.data) : response.data;
  const { data: refusal } = refusalSchema.safeParse(body);
  if (refusal) throw new Failure(refusal.code, refusal);
  // A reverse proxy answers for a server that is down.
  throw new Failure(response.status >= 500 ? 'unreachable' : 'strangeAnswer');
}

/** Answers are checked, since a Wi-Fi portal will answer anything with 200. */
export async function request<Answer>(
  schema: ZodType<Answer>,
  config: AxiosRequestConfig,
): Promise<Answer> {
  const parsed = schema.safeParse((await exchange(config)).data);
  if (!parsed.success) throw new Failure('strangeAnswer');
  return parsed.data;
}

export async function requestNoContent(config: AxiosRequestConfig): Promise<void> {
  if ((await exchange(config)).status !== 204) throw new Failure('strangeAnswer');
}
