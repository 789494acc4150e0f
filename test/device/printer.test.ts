import { printToFileAsync } from "expo-print";

import { createExpoPrinter } from "@/services/device/expo/printer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const nativePrint = jest.mocked(printToFileAsync);

beforeEach(() => {
  jest.useFakeTimers();
  nativePrint.mockReset().mockResolvedValue({ uri: "file:///cache/a.pdf", numberOfPages: 1 });
});
afterEach(() => jest.useRealTimers());

it("prints on A4 with margins, not on the default US Letter", async () => {
  await createExpoPrinter().printToFile("<p>Report</p>");

  expect(nativePrint).toHaveBeenCalledWith({
    html: "<p>Report</p>",
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it("does not start a print while another is running", async () => {
  const printer = createExpoPrinter();
  nativePrint.mockReturnValueOnce(new Promise(() => {}));

  void printer.printToFile("first");
  void printer.printToFile("second");
  await jest.advanceTimersByTimeAsync(1000);

  expect(nativePrint).toHaveBeenCalledTimes(1);
});

it("allows a retry after a print has hung", async () => {
  const printer = createExpoPrinter();
  nativePrint.mockReturnValueOnce(new Promise(() => {}));
  const firstOutcome = printer.printToFile("report").catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(await firstOutcome).toMatch("timed out");
  expect(await printer.printToFile("report")).toBe("file:///cache/a.pdf");
});
