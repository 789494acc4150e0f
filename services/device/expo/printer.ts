import { Mutex } from "async-mutex";
import { printToFileAsync } from "expo-print";

import { PAGE, type Printer } from "../printer";
import { rejectAfterTimeout } from "./timeout";

const PRINT_TIMEOUT_MS = 120_000;

export function createExpoPrinter(): Printer {
  const mutex = new Mutex();
  const { width, height, margin } = PAGE;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return {
    printToFile: (html) =>
      mutex.runExclusive(async () => {
        const printing = printToFileAsync({ html, width, height, margins });
        return (await rejectAfterTimeout(printing, "Printing", PRINT_TIMEOUT_MS)).uri;
      }),
  };
}
