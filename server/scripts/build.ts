import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

import { build } from "esbuild";

const NON_PRODUCTION_INPUT_PATTERN = /(^|\/)(dev|test|scripts)\//;
const SCRIPTS = {
  // Without `exec`, the shell that npm starts would not pass SIGTERM on to the server.
  start: "exec node --enable-source-maps main.js",
  admin: "node admin.js",
};

const serverDirectory = fileURLToPath(new URL("..", import.meta.url));
const outputDirectory = resolve(serverDirectory, process.argv[2] ?? "dist");

const { metafile } = await build({
  absWorkingDir: serverDirectory,
  entryPoints: {
    main: "src/main.ts",
    admin: "src/cli/main.ts",
    workbookWorker: "src/modules/spreadsheets/workbookWorker.js",
  },
  outdir: outputDirectory,
  bundle: true,
  packages: "external",
  platform: "node",
  target: "node20.19",
  format: "esm",
  sourcemap: true,
  metafile: true,
});

const forbiddenInputs = Object.keys(metafile.inputs).filter((path) =>
  NON_PRODUCTION_INPUT_PATTERN.test(path),
);
if (forbiddenInputs.length > 0) {
  throw new Error(`The production build imports ${forbiddenInputs.join(", ")}`);
}

// With these files, the output directory is a package that runs without the checkout.
for (const path of ["migrations", "package-lock.json", ".env.example"]) {
  cpSync(join(serverDirectory, path), join(outputDirectory, path), { recursive: true });
}
const manifest = JSON.parse(readFileSync(join(serverDirectory, "package.json"), "utf8")) as object;
writeFileSync(
  join(outputDirectory, "package.json"),
  JSON.stringify({ ...manifest, scripts: SCRIPTS }, null, 2),
);

console.log(`Built ${outputDirectory}`);
