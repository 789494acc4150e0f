export const EXIT_CODES = {
  success: 0,
  /** The request was refused, or the file has errors. Nothing changed. */
  refused: 1,
  usage: 2,
  /** The configuration is invalid, or the database cannot be used. */
  unavailable: 3,
} as const;

/** An expected failure, which is printed as one line. */
export class CommandError extends Error {
  constructor(
    message: string,
    readonly exitCode: number = EXIT_CODES.refused,
  ) {
    super(message);
  }
}

/** Drizzle wraps the driver's error, and a refused connection to `localhost` has only a code. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause instanceof Error) return describeError(error.cause);
  return error.message || ("code" in error ? String(error.code) : error.name);
}
