import { describe, expect, it } from "vitest";

import { createTestServer } from "../support/testServer";
import {
  buildRefusal,
  dumpTable,
  generateEmail,
  generatePassword,
  insertPasswordUser,
  logIn,
} from "./support/accounts";

const server = await createTestServer();

describe("POST /auth/login", () => {
  it("returns an access token for the user", async () => {
    const user = await insertPasswordUser(server);

    const { accessToken } = (await logIn(server, user)).body;

    const headers = { authorization: `Bearer ${accessToken}` };
    expect((await server.request("GET", "/me", { headers })).body.uid).toBe(user.uid);
  });

  it("ignores the email's case and surrounding spaces", async () => {
    const user = await insertPasswordUser(server);

    const response = await logIn(server, { ...user, email: ` ${user.email.toUpperCase()} ` });

    expect(response.status).toBe(200);
  });

  it("accepts a password in another Unicode normalization form", async () => {
    const user = await insertPasswordUser(server, `${generatePassword()}\u00e9`);

    const response = await logIn(server, { ...user, password: user.password.normalize("NFD") });

    expect(response.status).toBe(200);
  });

  it("refuses a wrong password", async () => {
    const user = await insertPasswordUser(server);

    const response = await logIn(server, { ...user, password: "wrong" });

    expect(response).toMatchObject(buildRefusal(401, "invalid_credentials"));
  });

  it("answers a wrong email exactly like a wrong password", async () => {
    const user = await insertPasswordUser(server);

    const wrongEmail = await logIn(server, { ...user, email: generateEmail() });
    const wrongPassword = await logIn(server, { ...user, password: "wrong" });

    expect([wrongEmail.status, wrongEmail.text]).toEqual([
      wrongPassword.status,
      wrongPassword.text,
    ]);
  });

  it.each(["", "no-at-sign", "a\u0000@example.com"])("refuses the email %j", async (email) => {
    const response = await logIn(server, { email, password: generatePassword() });

    expect(response).toMatchObject(buildRefusal(422, "invalid_request"));
  });

  it("verifies against an argon2id hash", async () => {
    await insertPasswordUser(server);

    expect(await dumpTable(server, "users")).toContain("$argon2id$");
  });
});
