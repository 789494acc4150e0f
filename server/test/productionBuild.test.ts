import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";

import { parseInvitationCode } from "@domain/accountLinks";

import { createTemporaryDatabase } from "./support/postgres";
import { getExamplePath } from "./support/spreadsheets";
import { buildEnvironment } from "./support/testServer";

const execute = promisify(execFile);

const WAIT_OPTIONS = { timeout: 25_000 };
const serverDirectory = fileURLToPath(new URL("..", import.meta.url));
// Inside the server's directory, so that the build finds the installed packages.
mkdirSync(join(serverDirectory, ".data"), { recursive: true });
const buildDirectory = mkdtempSync(join(serverDirectory, ".data", "build-"));

beforeAll(() => execute("npm", ["run", "build", "--", buildDirectory], { cwd: serverDirectory }));
afterAll(() => rmSync(buildDirectory, { recursive: true }));

/** Returns the environment of an installation with an empty database. */
async function createEnvironment() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    ...buildEnvironment(database.url),
    LOG_LEVEL: "debug",
  };
}

async function startInstance(env: NodeJS.ProcessEnv) {
  const child = spawn("npm", ["start", "--silent"], { cwd: buildDirectory, env });
  const closed = once(child, "close");
  let log = "";
  child.stdout.on("data", (chunk) => (log += chunk));
  child.stderr.on("data", (chunk) => (log += chunk));

  async function stop() {
    child.kill("SIGTERM");
    const [exitCode] = await closed;
    return { exitCode, log };
  }
  onTestFinished(async () => void (await stop()));

  await vi.waitFor(() => expect(log).toContain("Listening"), WAIT_OPTIONS);
  const { port, pid } = JSON.parse(/^.*"Listening".*$/m.exec(log)![0]);
  return { url: `http://127.0.0.1:${port}`, pid, stop };
}

function runAdmin(packageDirectory: string, env: NodeJS.ProcessEnv, commandArguments: string[]) {
  const cwd = dirname(getExamplePath("assets.csv"));
  return execute(
    "npm",
    ["run", "admin", "--silent", "--prefix", packageDirectory, "--", ...commandArguments],
    { cwd, env },
  );
}

const CREATE_ARGUMENTS = [
  "organization",
  "create",
  "--name",
  "Acme",
  "--admin-email",
  "owner@example.com",
];

it("starts two instances together on an empty database", async () => {
  const env = await createEnvironment();

  const instances = await Promise.all([startInstance(env), startInstance(env)]);

  const responses = await Promise.all(instances.map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

it("refuses to start without a secret key", async () => {
  const env = { ...(await createEnvironment()), SECRET_KEY: "" };

  await expect(execute("node", ["main.js"], { cwd: buildDirectory, env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("SECRET_KEY must be set"),
  });
});

it("reads its configuration from .env", async () => {
  const { SECRET_KEY, ...env } = await createEnvironment();
  writeFileSync(join(buildDirectory, ".env"), `SECRET_KEY=${SECRET_KEY}`);
  onTestFinished(() => rmSync(join(buildDirectory, ".env")));

  const { url } = await startInstance(env);

  expect((await fetch(`${url}/health`)).status).toBe(200);
});

// A service manager signals both npm and the server, and npm forwards its own signal.
it.each([1, 2])(
  "finishes a running request and exits with 0 after %i SIGTERM",
  async (signalCount) => {
    const { url, pid, stop } = await startInstance(await createEnvironment());
    const login = request(`${url}/auth/login`, {
      method: "POST",
      headers: { "content-type": "application/json", expect: "100-continue" },
    });
    await once(login, "continue");

    const stopped = stop();
    await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), WAIT_OPTIONS);
    if (signalCount === 2) process.kill(pid, "SIGTERM");
    login.end(JSON.stringify({ email: "nobody@example.com", password: "not the password" }));

    const [response] = await once(login, "response");
    expect(response.resume().statusCode).toBe(401);
    expect((await stopped).exitCode).toBe(0);
  },
);

it("writes a JSON log that holds no secret", async () => {
  const env = await createEnvironment();
  const { id, secret } = parseInvitationCode(
    (await runAdmin(buildDirectory, env, CREATE_ARGUMENTS)).stdout,
  )!;
  const [password, shareToken, resetCode] = [
    "a long test password",
    "s".repeat(32),
    "r".repeat(43),
  ];
  const { url, stop } = await startInstance(env);

  await fetch(`${url}/link/invitation?code=${id}.${secret}`);
  await fetch(`${url}/link/reset-password?code=${resetCode}`);
  for (const suffix of ["", "/details", "/unknown"]) await fetch(`${url}/r/${shareToken}${suffix}`);
  const acceptance = await fetch(`${url}/invitations/${id}/accept`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ secret, account: { displayName: "Test Admin", password } }),
  });
  const { accessToken, refreshToken } = JSON.parse(await acceptance.text()).tokens;
  await fetch(`${url}/me`, { headers: { authorization: `Bearer ${accessToken}` } });

  const { log } = await stop();
  const entries = log
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ route: "/me", status: 200 }));
  const secrets = [
    secret,
    password,
    shareToken,
    resetCode,
    accessToken,
    refreshToken,
    env.SECRET_KEY,
    env.DATABASE_URL,
  ];
  expect(secrets.filter((value) => log.includes(value))).toEqual([]);
});

it.each([
  ["the build", buildDirectory],
  ["the checkout", serverDirectory],
])(
  "runs the command line from %s, with a path relative to the user's directory",
  async (_source, packageDirectory) => {
    const env = await createEnvironment();
    await runAdmin(packageDirectory, env, CREATE_ARGUMENTS);

    const { stdout } = await runAdmin(packageDirectory, env, [
      "asset",
      "import",
      "assets.csv",
      "--org",
      "Acme",
    ]);

    expect(stdout).toContain("Imported: 4 new");
  },
);

it("reads an XLSX file in the build", async () => {
  const env = await createEnvironment();
  const path = join(buildDirectory, "causes.xlsx");
  await runAdmin(buildDirectory, env, CREATE_ARGUMENTS);
  await runAdmin(buildDirectory, env, ["root-cause", "export", path, "--org", "Acme"]);

  const { stdout } = await runAdmin(buildDirectory, env, [
    "root-cause",
    "import",
    path,
    "--org",
    "Acme",
  ]);

  expect(stdout).toContain("0 new, 0 changed, 23 unchanged");
});
