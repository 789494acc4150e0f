import { execFile, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

function readCommandOutput(command: string, ...commandArguments: string[]) {
  return spawnSync(command, commandArguments, { encoding: "utf8" }).stdout?.trim() ?? "";
}

const BINARY_DIRECTORY =
  process.env.TEST_POSTGRES_BIN_DIRECTORY || readCommandOutput("pg_config", "--bindir");

/** Says that `suiteName` is skipped when PostgreSQL's server programs are not installed. */
export function isPostgresInstalled(suiteName: string) {
  if (existsSync(join(BINARY_DIRECTORY, "initdb"))) return true;
  // Vitest drops the console output of a file whose tests are all skipped.
  process.stderr.write(
    `Skipping ${suiteName}: initdb is not in TEST_POSTGRES_BIN_DIRECTORY or \`pg_config --bindir\`.\n`,
  );
  return false;
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string) => Number.parseInt(readCommandOutput("id", flag, "postgres"));
  return { uid: readId("-u"), gid: readId("-g") };
}

async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

/** Starts a cluster in a temporary directory, which a test can crash without affecting others. */
export async function startPrivatePostgres() {
  const directory = await mkdtemp(join(tmpdir(), "torquemark-postgres-"));
  const owner = getClusterOwner();
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();

  function runProgram(name: string, ...programArguments: string[]) {
    const options = {
      ...owner,
      cwd: directory,
      env: { PGDATA: join(directory, "data"), LC_ALL: "C" },
    };
    return promisify(execFile)(join(BINARY_DIRECTORY, name), programArguments, options);
  }

  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => runProgram("pg_ctl", "start", "--log=postgres.log", `--options=${settings}`);
  const crash = () => runProgram("pg_ctl", "stop", "--mode=immediate");

  await runProgram("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync");
  await start();
  return {
    name: "postgres",
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async drop() {
      await crash().finally(() => rm(directory, { recursive: true }));
    },
  };
}
