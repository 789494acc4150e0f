import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import {
  formatAppLink,
  formatInvitationCode,
  formatWebLink,
  parseInvitationCode,
  parsePasswordResetCode,
} from "@domain/accountLinks";

import { createTestServer } from "../support/testServer";

const FINGERPRINT = Array(32).fill("AB").join(":");

const server = await createTestServer({
  environment: {
    APPLE_TEAM_ID: "TEAM123456",
    IOS_BUNDLE_ID: "com.example.torquemark",
    ANDROID_PACKAGE_NAME: "com.example.torquemark",
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  },
});
const unconfiguredServer = await createTestServer();

const secret = `${"a".repeat(41)}_-`;
const invitationCode = { id: randomUUID(), secret };
const codeText = formatInvitationCode(invitationCode);

describe("parseInvitationCode", () => {
  it.each([
    ["a code", codeText],
    ["a wrapped code", ` ${codeText.slice(0, 50)}\r\n${codeText.slice(50)}\n`],
    ["a link inside an email", `Accept:\n${formatAppLink("invitation", codeText)}\n\nOr paste`],
    ["an app link", formatAppLink("invitation", codeText)],
    ["a web link", formatWebLink("https://example.com", "invitation", codeText)],
    [
      "a link with more parameters",
      `<https://example.com/link/invitation?a=1&code=${codeText}&b=2>`,
    ],
  ])("reads %s", (_description, text) => {
    expect(parseInvitationCode(text)).toEqual(invitationCode);
  });

  it.each(["", secret, codeText.slice(0, -1)])("returns null for %j", (text) => {
    expect(parseInvitationCode(text)).toBeNull();
  });
});

describe("parsePasswordResetCode", () => {
  it("reads a link", () => {
    expect(parsePasswordResetCode(formatAppLink("reset-password", secret))).toBe(secret);
  });

  it("reads a code", () => {
    expect(parsePasswordResetCode(` ${secret}\n`)).toBe(secret);
  });

  it("returns null for an invitation link", () => {
    expect(parsePasswordResetCode(formatAppLink("invitation", codeText))).toBeNull();
  });
});

describe.each([
  ["invitation", codeText],
  ["reset-password", secret],
])("GET /link/%s", (kind, code) => {
  it("links to the app", async () => {
    const response = await server.request("GET", `/link/${kind}?code=${code}`);

    expect(response.text).toContain(`href="torquemark://${kind}?code=${code}"`);
  });

  it("shows the code to paste", async () => {
    expect((await server.request("GET", `/link/${kind}?code=${code}`)).text).toContain(`>${code}<`);
  });

  it("keeps the code out of caches, referrers and search engines", async () => {
    const { headers } = await server.request("GET", `/link/${kind}?code=${code}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "x-robots-tag": "noindex, nofollow",
      "content-security-policy": expect.stringContaining("default-src 'none'"),
    });
  });

  it.each(["", "?code=%3Cb%3E"])("calls the query %j incomplete", async (query) => {
    expect(await server.request("GET", `/link/${kind}${query}`)).toMatchObject({
      status: 404,
      text: expect.stringContaining("This link is incomplete"),
    });
  });
});

describe("universal links", () => {
  it("associates the iOS app with the link pages only", async () => {
    const response = await server.request("GET", "/.well-known/apple-app-site-association");

    expect(response.body.applinks.details).toEqual([
      { appIDs: ["TEAM123456.com.example.torquemark"], components: [{ "/": "/link/*" }] },
    ]);
  });

  it("associates the Android app by its certificate", async () => {
    const response = await server.request("GET", "/.well-known/assetlinks.json");

    expect(response.body[0].target).toEqual({
      namespace: "android_app",
      package_name: "com.example.torquemark",
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });

  it.each(["apple-app-site-association", "assetlinks.json"])(
    "serves no %s without its settings",
    async (fileName) => {
      const response = await unconfiguredServer.request("GET", `/.well-known/${fileName}`);

      expect(response.status).toBe(404);
    },
  );
});
