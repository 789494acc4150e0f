import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll } from "vitest";

import { runProgram } from "../../src/cli/program";
import { buildEnvironment } from "./testServer";

/** Call at the top level of a test file. Files and media go to a temporary `directory`. */
export function createTestCli(databaseUrl: string) {
  const directory = mkdtempSync(join(tmpdir(), "torquemark-cli-"));
  const baseEnvironment = {
    ...buildEnvironment(databaseUrl),
    MEDIA_DIRECTORY: join(directory, "media"),
  };
  afterAll(() => rmSync(directory, { recursive: true }));

  async function runCommand(commandArguments: string[], environment: Record<string, string> = {}) {
    const outputLines: string[] = [];
    const messageLines: string[] = [];
    const exitCode = await runProgram(commandArguments, {
      environment: { ...baseEnvironment, ...environment },
      workingDirectory: directory,
      printOutput: (text) => outputLines.push(text),
      printMessage: (text) => messageLines.push(text),
    });
    return { exitCode, output: outputLines.join("\n"), messages: messageLines.join("\n") };
  }

  function runForTeam({ orgId }: { orgId: string }, ...commandArguments: string[]) {
    return runCommand([...commandArguments, "--org", orgId]);
  }

  return { directory, runCommand, runForTeam };
}
