import { readFile, stat, writeFile } from "node:fs/promises";
import { resolve } from "node:path";

import { MEBIBYTE } from "@domain/limits";

import { CommandError, describeError } from "./commandError";
import type { Terminal } from "./terminal";

const REASON_BY_ERROR_CODE: Record<string, string> = {
  ENOENT: "no such file or directory",
  EISDIR: "it is a directory",
  EACCES: "permission denied",
  EEXIST: "it exists. Add --force to replace it",
};

function getReason(error: NodeJS.ErrnoException): string {
  return REASON_BY_ERROR_CODE[error.code ?? ""] ?? describeError(error);
}

export async function readInputFile(
  terminal: Terminal,
  path: string,
  maxBytes: number,
): Promise<Buffer> {
  const absolutePath = resolve(terminal.workingDirectory, path);
  const throwReadError = (error: Error): never => {
    throw new CommandError(`Cannot read ${absolutePath}: ${getReason(error)}.`);
  };
  const { size } = await stat(absolutePath).catch(throwReadError);
  if (size > maxBytes)
    throw new CommandError(`${absolutePath} is larger than ${maxBytes / MEBIBYTE} MB.`);
  return readFile(absolutePath).catch(throwReadError);
}

/** Returns the absolute path. */
export async function writeOutputFile(
  terminal: Terminal,
  path: string,
  content: Buffer,
  canOverwrite: boolean,
): Promise<string> {
  const absolutePath = resolve(terminal.workingDirectory, path);
  await writeFile(absolutePath, content, { flag: canOverwrite ? "w" : "wx" }).catch(
    (error: Error) => {
      throw new CommandError(`Cannot write ${absolutePath}: ${getReason(error)}.`);
    },
  );
  return absolutePath;
}
