import axios, { isAxiosError, isCancel } from 'axios';

import { DomainError } from '../domain/DomainError';
import { API_ERRORS, createApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

/**
 * @param {{ baseUrl: string, adapter?: Function, getInstallId: () => Promise<string> }} options
 * @returns {(config: object, responseSchema: import('zod').ZodType) => Promise<unknown>} Sends an
 *   axios request. Resolves to the validated body, or rejects with one of `API_ERRORS`.
 */
export function createRequestSender({ baseUrl, adapter, getInstallId }) {
  const client = axios.create({
    baseURL: baseUrl,
    // Keeps the install id from going to any other server.
    allowAbsoluteUrls: false,
    // Only XMLHttpRequest can stream an upload from a file on the phone.
    adapter: adapter ?? 'xhr',
    timeout: REQUEST_TIMEOUT_MS,
  });

  return async function sendRequest(config, responseSchema) {
    const headers = { ...config.headers, 'X-Install-Id': await getInstallId() };
    const response = await client.request({ ...config, headers }).catch((error) => {
      throw isAxiosError(error) && !isCancel(error) ? createApiError(error) : error;
    });

    const result = responseSchema.safeParse(response.data === '' ? undefined : response.data);
    if (!result.success) {
      const message = `response of ${config.url} is invalid: ${result.error.message}`;
      throw new DomainError(API_ERRORS.malformedResponse, message);
    }
    return result.data;
  };
}
