import { InvalidArgumentError, type Command } from "commander";
import type { z } from "zod";

export interface OrganizationOption {
  organization: string;
}

/** Adds a subcommand that acts on one organization. */
export function addOrganizationCommand(
  parent: Command,
  name: string,
  description: string,
): Command {
  return parent
    .command(name)
    .description(description)
    .requiredOption("--org, --organization <name-or-id>", "the organization");
}

/** Returns a commander argument parser that applies the same schema as the API. */
export function createParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join("; "));
  };
}
