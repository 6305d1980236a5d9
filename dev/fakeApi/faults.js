import { AxiosError } from 'axios';
import { createProblemResponse } from './problems';

const NETWORK_FAILURE = { errorCode: AxiosError.ERR_NETWORK };
const TIMEOUT_FAILURE = { errorCode: AxiosError.ECONNABORTED };

function matchesRequest({ method, path, query = {} }, request) {
  return (
    (!method || method.toUpperCase() === request.method) &&
    (!path || request.path.startsWith(path)) &&
    Object.entries(query).every(([name, value]) => request.query[name] === String(value))
  );
}

function createFailure({ status, retryAfterSeconds, isTimeout }) {
  if (status) {
    return createProblemResponse({ status, retryAfterSeconds });
  }
  return isTimeout ? TIMEOUT_FAILURE : NETWORK_FAILURE;
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/**
 * The network between the app and `applyRequest`.
 *
 * A `matcher` is `{ method?, path?, query?, skipCount? }`. It selects one future request: the
 * first whose path starts with `path` and whose query has the values of `query`, after `skipCount`
 * such requests have passed. `{}` selects the next request.
 */
export function createFaultInjector(applyRequest) {
  let latencyMs = 0;
  let hasOutage = false;
  const interceptors = new Set();

  function addInterceptor(matcher, intercept) {
    interceptors.add({ matcher, remainingSkipCount: matcher.skipCount ?? 0, intercept });
  }

  function takeInterceptor(request) {
    const matching = [...interceptors].filter(({ matcher }) => matchesRequest(matcher, request));
    const selected = matching.find(({ remainingSkipCount }) => remainingSkipCount === 0);
    interceptors.delete(selected);
    for (const interceptor of matching) {
      interceptor.remainingSkipCount = Math.max(0, interceptor.remainingSkipCount - 1);
    }
    return selected;
  }

  async function sendRequest(request, timeoutMs) {
    if (latencyMs > 0) {
      const isTimeout = timeoutMs > 0 && latencyMs >= timeoutMs;
      await new Promise((resolve) => setTimeout(resolve, isTimeout ? timeoutMs : latencyMs));
      if (isTimeout) {
        return TIMEOUT_FAILURE;
      }
    }
    if (hasOutage) {
      return NETWORK_FAILURE;
    }
    const interceptor = takeInterceptor(request);
    return interceptor ? interceptor.intercept(request) : applyRequest(request);
  }

  const controls = {
    /** Delays every request. One whose axios timeout is shorter times out. */
    setLatency(milliseconds) {
      latencyMs = milliseconds;
    },
    /** While true, every request fails with a network error. */
    setOutage(value) {
      hasOutage = value;
    },

    /**
     * Fails one request with a network error, a timeout (`isTimeout`), or `status` (429 takes
     * `retryAfterSeconds`). With `isApplied` the server acts on it and only the reply is lost.
     */
    failRequest(matcher, { isApplied = false, ...failure } = {}) {
      addInterceptor(matcher, async (request) => {
        if (isApplied) {
          await applyRequest(request);
        }
        return createFailure(failure);
      });
    },

    /** Applies one request and answers it with `body`, by default an HTML page. */
    corruptResponse(matcher, body = '<html>Sign in to this network</html>') {
      addInterceptor(matcher, async (request) => ({ ...(await applyRequest(request)), body }));
    },

    /**
     * Suspends one request before the server acts on it, or after with `isApplied`. `arrival`
     * resolves once it is suspended. `release()` lets it finish, and `fail(failure)` fails it.
     */
    holdRequest(matcher, { isApplied = false } = {}) {
      const arrival = createDeferred();
      const outcome = createDeferred();
      addInterceptor(matcher, async (request) => {
        const appliedResponse = isApplied ? await applyRequest(request) : null;
        arrival.resolve(request);
        return (await outcome.promise) ?? appliedResponse ?? applyRequest(request);
      });
      return {
        arrival: arrival.promise,
        release: () => outcome.resolve(null),
        fail: (failure = {}) => outcome.resolve(createFailure(failure)),
      };
    },
  };

  return { sendRequest, controls };
}
