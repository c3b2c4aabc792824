import axios, { type AxiosRequestConfig } from 'axios';

import { RequestFailure } from './RequestFailure';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** The transport of every generated function. */
export const sendRequest = async <Result>(
  config: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<Result> => {
  try {
    const headers = { ...config.headers, ...overrides?.headers };
    return (await httpClient.request<Result>({ ...config, ...overrides, headers })).data;
  } catch (error) {
    throw axios.isAxiosError(error) ? new RequestFailure(error) : error;
  }
};

/** Orval types the `error` of each generated hook as `ErrorType<ErrorBody>`. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars
export type ErrorType<Body> = RequestFailure;
