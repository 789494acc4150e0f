import { createApiCaller, sendRequest } from "@/test/support/apiCaller";
import { DEFAULT_STEPS } from "@/test/support/checklists";

import { describeContract, getTimestamp } from "./backends";

describeContract("access", (createFixture) => {
  async function signIn() {
    const { backend, team } = await createFixture();
    const { email, password } = team.technician;
    const { body: tokens } = await sendRequest(backend, "POST /auth/login", {
      body: { email, password },
    });
    const refresh = (refreshToken: string) =>
      sendRequest(backend, "POST /auth/refresh", { body: { refreshToken } });
    return { backend, tokens, refresh };
  }

  it("answers a wrong password with 401 invalid_credentials", async () => {
    const { backend, team } = await createFixture();
    const body = { email: team.technician.email, password: "not the password" };

    expect(await sendRequest(backend, "POST /auth/login", { body })).toMatchObject({
      status: 401,
      body: { code: "invalid_credentials" },
    });
  });

  it("answers an unknown access token with 401 unauthorized", async () => {
    const { backend } = await createFixture();

    expect(
      await sendRequest(backend, "GET /me", { headers: { Authorization: "Bearer x" } }),
    ).toMatchObject({
      status: 401,
      body: { code: "unauthorized" },
    });
  });

  it("accepts the previous refresh token again while its successor is unused", async () => {
    const { tokens, refresh } = await signIn();
    await refresh(tokens.refreshToken);

    expect((await refresh(tokens.refreshToken)).status).toBe(200);
  });

  it("ends the sign-in when an older refresh token is reused", async () => {
    const { tokens, refresh } = await signIn();
    const second = await refresh(tokens.refreshToken);
    const third = await refresh(second.body.refreshToken);

    await refresh(tokens.refreshToken);

    expect((await refresh(third.body.refreshToken)).status).toBe(401);
  });

  it("refuses a refresh after a logout", async () => {
    const { backend, tokens, refresh } = await signIn();

    await sendRequest(backend, "POST /auth/logout", {
      body: { refreshToken: tokens.refreshToken },
    });

    expect((await refresh(tokens.refreshToken)).status).toBe(401);
  });

  it("lists the user's memberships", async () => {
    const { team, callAsTechnician } = await createFixture();

    expect((await callAsTechnician("GET /me/memberships")).body.memberships).toEqual([
      {
        orgId: team.orgId,
        orgName: expect.any(String),
        role: "technician",
        groupIds: [team.groupId],
        requireTotp: false,
        totpEnrolled: false,
      },
    ]);
  });

  it("denies a work order of another organization", async () => {
    const { backend, orderPath } = await createFixture();
    const otherTeam = await backend.createTeam(DEFAULT_STEPS);
    const callAsOtherManager = await createApiCaller(backend, otherTeam.manager);

    expect((await callAsOtherManager(`GET ${orderPath}`)).status).toBe(403);
  });

  it("denies a technician an active order that was never theirs", async () => {
    const { backend, team, stepPath } = await createFixture();
    const callAsOther = await createApiCaller(backend, team.secondTechnician);

    expect(
      (await callAsOther(`PUT ${stepPath}`, { values: {}, updatedAt: getTimestamp() })).status,
    ).toBe(403);
  });

  it("denies a technician the manager's fields", async () => {
    const { orderPath, callAsTechnician } = await createFixture();
    const body = { priority: "low", updatedAt: getTimestamp() };

    expect((await callAsTechnician(`PUT ${orderPath}`, body)).status).toBe(403);
  });
});
