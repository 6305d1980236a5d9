import axios, { AxiosError, AxiosHeaders, CanceledError } from 'axios';
import { URL } from 'node:url';

function parseRequest(config) {
  const url = new URL(axios.getUri(config), 'https://api.test');
  return {
    method: config.method.toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    installId: config.headers.get('X-Install-Id'),
    idempotencyKey: config.headers.get('Idempotency-Key'),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** JSON travels as text, so that axios parses it and the app never shares an object with the fake. */
function encodeBody(body = '') {
  return typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body);
}

function settleResponse(config, reply) {
  if (reply.errorCode) {
    throw new AxiosError(`no response: ${reply.errorCode}`, reply.errorCode, config, {});
  }
  const response = {
    status: reply.status,
    headers: new AxiosHeaders({ 'content-type': 'application/json', ...reply.headers }),
    data: encodeBody(reply.body),
    config,
    request: {},
  };
  if (config.validateStatus && !config.validateStatus(reply.status)) {
    const code = reply.status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    const message = `Request failed with status code ${reply.status}`;
    throw new AxiosError(message, code, config, response.request, response);
  }
  return response;
}

/**
 * @param sendRequest takes the request and its timeout in milliseconds (0 for none), and resolves
 *   to `{ status, headers?, body? }`, or to `{ errorCode }` when no response arrives
 */
export function createAxiosAdapter(sendRequest) {
  return async function adaptRequest(config) {
    const reply = await new Promise((resolve, reject) => {
      config.signal?.addEventListener('abort', () => reject(new CanceledError(null, config)));
      sendRequest(parseRequest(config), config.timeout).then(resolve, reject);
    });
    return settleResponse(config, reply);
  };
}
