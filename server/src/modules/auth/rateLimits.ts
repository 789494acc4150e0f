import type { QueryConfig } from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";

import { runAccountTransaction, type DatabaseDependencies } from "../../database/transaction";
import { ApiError } from "../../errors";
import { hashSecret } from "./secrets";

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

export const RATE_LIMIT_RULES = {
  wrongPasswordsByEmail: { points: 10, duration: 15 * MINUTE_SECONDS },
  wrongPasswordsByAddress: { points: 100, duration: 15 * MINUTE_SECONDS },
  codeAttemptsByUser: { points: 5, duration: 5 * MINUTE_SECONDS },
  dailyCodeAttemptsByUser: { points: 50, duration: 24 * HOUR_SECONDS },
  resetEmailsByEmail: { points: 5, duration: HOUR_SECONDS },
  resetEmailsByAddress: { points: 50, duration: HOUR_SECONDS },
};

type RateLimitName = keyof typeof RATE_LIMIT_RULES;

/** Each call takes its own connection, so never make one inside a transaction. */
export interface RateLimits {
  /** Counts one attempt. Throws 429 when that exceeds the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
  /** Throws 429 when no attempt is left. Counts nothing. */
  assertRemaining(name: RateLimitName, key: string): Promise<void>;
  reset(name: RateLimitName, key: string): Promise<void>;
}

export function createRateLimits(database: DatabaseDependencies): RateLimits {
  const restrictedClient = {
    query: (query: QueryConfig) =>
      runAccountTransaction(database, null, ({ client }) => client.query(query)),
  };
  const limiterByName = new Map<RateLimitName, RateLimiterPostgres>();

  function getLimiter(name: RateLimitName): RateLimiterPostgres {
    const limiter =
      limiterByName.get(name) ??
      new RateLimiterPostgres({
        ...RATE_LIMIT_RULES[name],
        keyPrefix: name,
        storeClient: restrictedClient,
        storeType: "client",
        tableName: "rate_limits",
        tableCreated: true,
      });
    limiterByName.set(name, limiter);
    return limiter;
  }

  // Keys are hashed to bound their length, and so that the table lists no emails or addresses.
  return {
    async consume(name, key) {
      const usage = await getLimiter(name).penalty(hashSecret(key));
      if (usage.consumedPoints > RATE_LIMIT_RULES[name].points) {
        throw createRateLimitedError(usage.msBeforeNext);
      }
    },
    async assertRemaining(name, key) {
      const usage = await getLimiter(name).get(hashSecret(key));
      if (usage?.remainingPoints === 0) throw createRateLimitedError(usage.msBeforeNext);
    },
    async reset(name, key) {
      await getLimiter(name).delete(hashSecret(key));
    },
  };
}

function createRateLimitedError(delayMs: number): ApiError {
  const minuteCount = Math.max(1, Math.ceil(delayMs / 60_000));
  const delay = minuteCount > 60 ? `${Math.ceil(minuteCount / 60)} h` : `${minuteCount} min`;
  return new ApiError(429, "rate_limited", `Too many attempts. Try again in ${delay}.`);
}
