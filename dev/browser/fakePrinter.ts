import type { Printer } from "@/services/device/printer";

/** Has the print process in dev/print/ turn the HTML into a real PDF. */
export function createFakePrinter(printUrl: string): Printer {
  return {
    async printToFile(html) {
      const response = await fetch(printUrl, { method: "POST", body: html });
      if (!response.ok) {
        throw new Error(`${printUrl} answered ${response.status}: ${await response.text()}`);
      }
      return URL.createObjectURL(await response.blob());
    },
  };
}
