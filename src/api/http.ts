import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { Refusal, problem, type Problem } from '@/core/errors';

export type Request = Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'headers' | 'responseType' | 'timeout' | 'transformRequest'
>;

/** Resolves with the reply's body, or throws a `Refusal`. */
export type Call = <T>(request: Request) => Promise<T>;

export interface HttpSettings {
  serverUrl: string;
  /** How requests travel, and how a retry waits. */
  adapter?: AxiosAdapter;
  pause?: (ms: number) => Promise<void>;
}

/** A refusal in the server's own words. */
export class ServerRefusal extends Refusal {
  constructor(
    reason: Problem,
    readonly status: number,
  ) {
    super(reason);
  }
}

const TIMEOUT_MS = 15_000;
const BACKOFF_MS = [400, 1_600];

function bodyOf<T>({ status, data }: AxiosResponse): T {
  // A push that is partly refused answers 422 with its results, not with an error.
  if (status < 300 || (status === 422 && data?.results)) return data;
  // Anything without our error shape came from a proxy or a Wi-Fi login page, so its status means nothing.
  if (typeof data?.error?.code !== 'string') throw new Refusal(problem('unreachable'));
  throw new ServerRefusal(data.error, status);
}

/** Calls the server, trying twice more with backoff when it is slow, unreachable or failing. */
export function createCall({ serverUrl, adapter, pause }: HttpSettings): Call {
  const http = axios.create({
    baseURL: serverUrl,
    adapter,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    maxRedirects: 0,
  });
  const wait = pause ?? ((ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms)));

  return async (request) => {
    for (let attempt = 0; ; attempt += 1) {
      const response = await http.request(request).catch(() => null);
      const backoff = BACKOFF_MS[attempt];
      if (response && (response.status < 500 || !backoff)) return bodyOf(response);
      if (!backoff) throw new Refusal(problem('unreachable'));
      await wait(backoff);
    }
  };
}
