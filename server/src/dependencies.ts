import type { Pool } from "pg";
import type { Logger } from "pino";

import { systemClock, type Clock } from "./clock";
import type { Config } from "./config";
import { createPool } from "./database/pool";
import { createAccessTokens, type AccessTokens } from "./http/accessTokens";
import { createLogger } from "./logger";
import { createNotificationHub, type NotificationHub } from "./modules/events/notificationHub";
import { createRateLimits, type RateLimits } from "./modules/auth/rateLimits";
import {
  createIdentityProviders,
  type IdentityProviders,
} from "./modules/identities/identityProviders";
import type { Mailer } from "./modules/mail/mailer";
import { createSmtpMailer } from "./modules/mail/smtpMailer";
import { createMediaStore } from "./modules/media/createMediaStore";
import type { MediaStore } from "./modules/media/mediaStore";

/** Everything that the routes use from outside. Handlers read it as `c.var.dependencies`. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  pool: Pool;
  accessTokens: AccessTokens;
  notificationHub: NotificationHub;
  rateLimits: RateLimits;
  identityProviders: IdentityProviders;
  /** Null when `SMTP_URL` is not set. */
  mailer: Mailer | null;
  mediaStore: MediaStore;
  /** Returns the address that share links start with, given the URL of the current request. */
  getPublicUrl(requestUrl: string): string;
}

/** Builds the production implementation of each dependency that `overrides` does not supply. */
export function createDependencies(
  config: Config,
  overrides: Partial<Dependencies> = {},
): Dependencies {
  const logger = overrides.logger ?? createLogger(config.LOG_LEVEL);
  const clock = overrides.clock ?? systemClock;
  const pool = overrides.pool ?? createPool(config, logger);
  return {
    config,
    logger,
    clock,
    pool,
    accessTokens: createAccessTokens(config.SECRET_KEY, clock),
    mediaStore: createMediaStore(config),
    getPublicUrl: () => config.PUBLIC_URL,
    rateLimits: createRateLimits({ pool, clock }),
    identityProviders: createIdentityProviders(config),
    mailer: createSmtpMailer(config),
    notificationHub: createNotificationHub(config.DATABASE_URL, logger),
    ...overrides,
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.notificationHub.close();
  await dependencies.pool.end();
}
