/** What the command line uses of the process that runs it. */
export interface Terminal {
  environment: Record<string, string | undefined>;
  /** Relative file paths are resolved from here. */
  workingDirectory: string;
  /** Prints a result to standard output. */
  printOutput(text: string): void;
  /** Prints progress, a warning or an error to standard error. */
  printMessage(text: string): void;
}

const COLUMN_GAP = "  ";

export function createProcessTerminal(environment: Terminal["environment"]): Terminal {
  return {
    environment,
    // `npm run` changes to the package's directory and records the user's in INIT_CWD.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    printOutput: (text) => console.log(text),
    printMessage: (text) => console.error(text),
  };
}

/** Names come from users, and a control character in one could rewrite the operator's screen. */
export function escapeControlCharacters(text: string): string {
  return text.replace(
    /\p{Cc}/gu,
    (character) => `\\x${character.charCodeAt(0).toString(16).padStart(2, "0")}`,
  );
}

export function printTable(terminal: Terminal, header: string[], rows: string[][]): void {
  const lines = [header, ...rows];
  const widths = header.map((_, index) =>
    Math.max(...lines.map((cells) => cells[index]?.length ?? 0)),
  );
  for (const cells of lines) {
    terminal.printOutput(
      cells
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join(COLUMN_GAP)
        .trimEnd(),
    );
  }
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;
}
