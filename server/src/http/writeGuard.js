import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DatabaseAccessError } from '../database/errors.js';
import { rateLimits } from '../database/schema.js';
import { HttpError } from './HttpError.js';
import { requireOwnerId } from './identity.js';

/** An IPv6 subscriber controls a whole /64 network, which therefore counts as one address. */
function getAddressKey(clientAddress) {
  if (!ipaddr.isValid(clientAddress)) {
    return 'unknown';
  }
  const address = ipaddr.process(clientAddress);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/**
 * Middleware for every write: requires an install id and applies the rate limits. The counters
 * live in PostgreSQL, so all instances share them.
 */
export function createWriteGuard(database, { windowSeconds, writesPerInstall, writesPerAddress }) {
  function createLimiter(keyPrefix, points) {
    return new RateLimiterPostgres({
      storeClient: database.pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix,
      points,
      duration: windowSeconds,
    });
  }

  const addressLimiter = createLimiter('address', writesPerAddress);
  const installLimiter = createLimiter('owner', writesPerInstall);

  return async function guardWrite(request, response, next) {
    const ownerId = requireOwnerId(request);
    try {
      await addressLimiter.consume(getAddressKey(request.ip));
      await installLimiter.consume(ownerId);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw new DatabaseAccessError(rejection);
      }
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      response.set('Retry-After', String(retryAfterSeconds));
      throw new HttpError(429, `Write rate limit exceeded; retry in ${retryAfterSeconds} s`);
    }
    next();
  };
}
