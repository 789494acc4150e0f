import { parseConfig, type Config } from "../config";
import { migrateDatabase } from "../database/migrate";
import {
  runOperatorWrite,
  type OrganizationWriteTransaction,
} from "../database/organizationTransaction";
import { organizations } from "../database/schema/organizations";
import { createOwnerDatabase } from "../database/transaction";
import { closeDependencies, createDependencies, type Dependencies } from "../dependencies";
import { createLogger } from "../logger";
import { CommandError, describeError, EXIT_CODES } from "./commandError";
import { findByNameOrId } from "./findByNameOrId";
import type { OrganizationOption } from "./options";
import type { Terminal } from "./terminal";

type OrganizationRow = typeof organizations.$inferSelect;

function readConfig(environment: Terminal["environment"]): Config {
  try {
    return parseConfig(environment);
  } catch (error) {
    throw new CommandError(`${describeError(error)}. See .env.example.`, EXIT_CODES.unavailable);
  }
}

async function connect(environment: Terminal["environment"]): Promise<Dependencies> {
  const config = readConfig(environment);
  await migrateDatabase(config.DATABASE_URL).catch((error: unknown) => {
    const { host, pathname } = new URL(config.DATABASE_URL);
    const message = `Cannot use the database at ${host}${pathname}: ${describeError(error)}. Check DATABASE_URL.`;
    throw new CommandError(message, EXIT_CODES.unavailable);
  });
  return createDependencies(config, { logger: createLogger("silent") });
}

/** One run of the command line. It connects on first use, so `--help` needs no configuration. */
export class OperatorSession {
  private dependencies?: Dependencies;

  constructor(readonly terminal: Terminal) {}

  async getDependencies(): Promise<Dependencies> {
    this.dependencies ??= await connect(this.terminal.environment);
    return this.dependencies;
  }

  /** Runs as the database's owner, since the restricted role sees one organization at a time. */
  async listOrganizations(): Promise<OrganizationRow[]> {
    const { pool } = await this.getDependencies();
    return createOwnerDatabase(pool).select().from(organizations).orderBy(organizations.name);
  }

  async findOrgId(nameOrId: string): Promise<string> {
    return findByNameOrId(await this.listOrganizations(), nameOrId, "organization").id;
  }

  async write<Result>(
    orgId: string,
    operation: (transaction: OrganizationWriteTransaction) => Promise<Result>,
  ): Promise<Result> {
    return runOperatorWrite(await this.getDependencies(), orgId, operation);
  }

  /** Like `write`, for the organization that `--org` names. */
  async writeTo<Result>(
    { organization }: OrganizationOption,
    operation: (transaction: OrganizationWriteTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.write(await this.findOrgId(organization), operation);
  }

  async close(): Promise<void> {
    if (this.dependencies) await closeDependencies(this.dependencies);
  }
}
