import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { serve } from "@hono/node-server";

import { parseConfig } from "../src/config";
import { migrateDatabase } from "../src/database/migrate";
import { createDependencies } from "../src/dependencies";
import { createConsoleMailer } from "./consoleMailer";
import { createDevApp } from "./createDevApp";
import { loadDevEnvironment } from "./devEnvironment";
import { ensureDatabase } from "./ensureDatabase";
import { createFakeIdentityIssuer } from "./fakeIdentityIssuer";
import { seedEmptyDatabase } from "./seed/seedDatabase";

async function startDevServer(): Promise<void> {
  const config = parseConfig(loadDevEnvironment());
  await ensureDatabase(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const mailer = createConsoleMailer();
  const identityIssuer = createFakeIdentityIssuer();
  const dependencies = createDependencies(config, {
    mailer,
    identityProviders: identityIssuer.identityProviders,
    // A phone on the local network cannot open a link to `localhost`.
    getPublicUrl: (requestUrl) => new URL(requestUrl).origin,
  });
  if (await seedEmptyDatabase(dependencies)) console.log("Seeded the empty database.");

  const { fetch } = createDevApp(dependencies, mailer, identityIssuer);
  const server = serve({ fetch, hostname: config.HOST, port: config.PORT });
  await once(server, "listening");
  console.log(`API ready at http://localhost:${(server.address() as AddressInfo).port}`);
}

try {
  await startDevServer();
} catch (error) {
  const { message, cause } = error as Error;
  console.error(cause instanceof Error ? cause.message : message);
  process.exit(1);
}
