import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { promisify } from "node:util";

import sirv from "sirv";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from "@/dev/scripts/environment";

/** Exports the dev entry for the web into `outputDirectory`, and serves it. */
export async function startPreviewServer(outputDirectory: string) {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, "export", "--platform", "web", "--output-dir", outputDirectory],
    { cwd: path.join(ROOT_DIRECTORY, "dev"), env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close(),
  };
}
