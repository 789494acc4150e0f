import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, it } from "vitest";

import { insertTeam, insertWorkOrder } from "../support/builders";
import { createTestCli } from "../support/cli";
import { buildAssetCsv, getExamplePath } from "../support/spreadsheets";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();
const { runForTeam, directory } = createTestCli(server.dependencies.config.DATABASE_URL);

describe.each([
  ["asset", "assets.csv", 4],
  ["template", "checklist.csv", 1],
  ["root-cause", "root-causes.csv", 5],
])("%s", (command, fileName, recordCount) => {
  it("imports the example file", async () => {
    const result = await runForTeam(
      await insertTeam(server),
      command,
      "import",
      getExamplePath(fileName),
    );

    expect(result).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining(`Imported: ${recordCount} new`),
    });
  });

  it("saves nothing in a dry run", async () => {
    const team = await insertTeam(server);
    await runForTeam(team, command, "import", getExamplePath(fileName), "--dry-run");

    const result = await runForTeam(team, command, "import", getExamplePath(fileName), "--dry-run");

    expect(result.output).toContain(`Dry run: ${recordCount} new`);
  });

  it.each(["csv", "xlsx"])("imports its own %s export unchanged", async (format) => {
    const team = await insertTeam(server);
    await runForTeam(team, command, "export", `${command}.${format}`);

    const result = await runForTeam(team, command, "import", `${command}.${format}`);

    expect(result.output).toBe("Imported: 0 new, 0 changed, 1 unchanged.");
  });
});

it("names an imported checklist after --name", async () => {
  const result = await runForTeam(
    await insertTeam(server),
    "template",
    "import",
    getExamplePath("checklist.csv"),
    "--name",
    "Pump service",
  );

  expect(result.output).toContain("New: Pump service, version 1, 3 steps");
});

it("names the checklists when --name matches none", async () => {
  const result = await runForTeam(
    await insertTeam(server),
    "template",
    "export",
    "none.csv",
    "--name",
    "Fan",
  );

  expect(result).toMatchObject({ exitCode: 1, messages: expect.stringContaining("Pump check") });
});

it("prints each error of a file and exits with 1", async () => {
  writeFileSync(join(directory, "invalid.csv"), "brand,model,serial\n,M4,A-1");

  const result = await runForTeam(await insertTeam(server), "asset", "import", "invalid.csv");

  expect(result).toMatchObject({
    exitCode: 1,
    output: "",
    messages: expect.stringContaining("Row 2, column brand: The brand is missing."),
  });
});

it("prints the progress of a long import to standard error", async () => {
  writeFileSync(join(directory, "long.csv"), buildAssetCsv(6000));

  const result = await runForTeam(await insertTeam(server), "asset", "import", "long.csv");

  expect(result.messages).toContain("Saving 5000 of 6000\nSaving 6000 of 6000");
});

it("names the full path of a missing file", async () => {
  const result = await runForTeam(await insertTeam(server), "asset", "import", "missing.csv");

  expect(result.messages).toBe(
    `error: Cannot read ${join(directory, "missing.csv")}: no such file or directory.`,
  );
});

it("keeps an existing file unless --force is given", async () => {
  writeFileSync(join(directory, "kept.csv"), "kept");

  const result = await runForTeam(await insertTeam(server), "asset", "export", "kept.csv");

  expect(result.exitCode).toBe(1);
  expect(readFileSync(join(directory, "kept.csv"), "utf8")).toBe("kept");
});

it("replaces an existing file with --force", async () => {
  writeFileSync(join(directory, "replaced.csv"), "old");

  await runForTeam(await insertTeam(server), "asset", "export", "replaced.csv", "--force");

  expect(readFileSync(join(directory, "replaced.csv"), "utf8")).toContain("Acme");
});

it("exports work orders without their share tokens", async () => {
  const team = await insertTeam(server);
  await insertWorkOrder(server, team, { description: "Noisy bearing", shareToken: "t".repeat(32) });

  await runForTeam(team, "work-order", "export", "orders.csv");

  const csv = readFileSync(join(directory, "orders.csv"), "utf8");
  expect(csv).toContain("1001,open,no,normal,0,Noisy bearing");
  expect(csv).not.toContain("t".repeat(32));
});
