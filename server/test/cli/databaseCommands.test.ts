import { describe, expect, it } from "vitest";

import { createSignedInUser, refreshTokens } from "../accounts/support/accounts";
import { createTestCli } from "../support/cli";
import { createScenario, createSyncClient } from "../support/syncClient";
import { createTestServer } from "../support/testServer";

const server = await createTestServer();
const { runCommand } = createTestCli(server.dependencies.config.DATABASE_URL);

describe("database finish-restore", () => {
  it("ends every sign-in", async () => {
    const { refreshToken } = await createSignedInUser(server);

    await runCommand(["database", "finish-restore"]);

    expect((await refreshTokens(server, refreshToken)).status).toBe(401);
  });

  it("answers an earlier cursor with a download whose first page alone is a reset", async () => {
    const { team, technician } = await createScenario(server);
    const { cursor } = await technician.pull();

    await runCommand(["database", "finish-restore"]);

    const { uid } = team.technician;
    const caller = { uid, sessionId: await server.insertSession(uid) };
    const { pages } = await createSyncClient(server, team, caller).pull(cursor);
    expect(pages.map((page) => page.isReset)).toEqual([true, false, false]);
  });
});
