import { Command, CommanderError } from "commander";

import { isTransientDatabaseError } from "../database/errors";
import { CommandError, describeError, EXIT_CODES } from "./commandError";
import { addDatabaseCommands } from "./commands/databaseCommands";
import {
  addAssetCommands,
  addRootCauseCommands,
  addTemplateCommands,
  addWorkOrderCommands,
} from "./commands/dataCommands";
import { addGroupCommands } from "./commands/groupCommands";
import { addInvitationCommands } from "./commands/invitationCommands";
import { addMemberCommands } from "./commands/memberCommands";
import { addOrganizationCommands } from "./commands/organizationCommands";
import { OperatorSession } from "./operatorSession";
import { escapeControlCharacters, type Terminal } from "./terminal";

const HELP_FOOTER = `
The configuration is the server's, from the environment or .env.

Exit codes:
  ${EXIT_CODES.success}  done
  ${EXIT_CODES.refused}  refused, or the file has errors
  ${EXIT_CODES.usage}  wrong arguments
  ${EXIT_CODES.unavailable}  invalid configuration, or the database is unreachable`;

function createProgram(terminal: Terminal, session: OperatorSession): Command {
  const program = new Command("admin")
    .description("Administers the organizations of a Torquemark server.")
    .addHelpText("after", HELP_FOOTER)
    .showHelpAfterError("Add --help to see the arguments.")
    .configureOutput({
      writeOut: (text) => terminal.printOutput(text.trimEnd()),
      writeErr: (text) => terminal.printMessage(text.trimEnd()),
    })
    .exitOverride();

  addOrganizationCommands(program, session);
  addMemberCommands(program, session);
  addInvitationCommands(program, session);
  addGroupCommands(program, session);
  addAssetCommands(program, session);
  addTemplateCommands(program, session);
  addRootCauseCommands(program, session);
  addWorkOrderCommands(program, session);
  addDatabaseCommands(program, session);
  return program;
}

function reportError(terminal: Terminal, error: unknown): number {
  // Commander has printed its own message or the help.
  if (error instanceof CommanderError)
    return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;

  terminal.printMessage(`error: ${describeError(error)}`);
  if (error instanceof CommandError) return error.exitCode;
  return isTransientDatabaseError(error) ? EXIT_CODES.unavailable : EXIT_CODES.refused;
}

/** Returns the exit code. */
export async function runProgram(commandArguments: string[], terminal: Terminal): Promise<number> {
  const session = new OperatorSession({
    ...terminal,
    printOutput: (text) => terminal.printOutput(escapeControlCharacters(text)),
    printMessage: (text) => terminal.printMessage(escapeControlCharacters(text)),
  });
  try {
    await createProgram(terminal, session).parseAsync(commandArguments, { from: "user" });
    return EXIT_CODES.success;
  } catch (error) {
    return reportError(session.terminal, error);
  } finally {
    await session.close();
  }
}
