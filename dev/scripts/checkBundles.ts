import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from "./environment";

const PLATFORMS = ["ios", "android"] as const;
const NON_PRODUCTION_PATH_PATTERN = /^\/?(dev|test|e2e|bench|server)\//;
const MEBIBYTE = 1024 * 1024;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function exportBundles(outputDirectory: string): ExportMetadata {
  const options = [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--output-dir", outputDirectory, "--source-maps"],
    // Expo ships no Hermes compiler for Linux on Arm.
    ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  ];
  execFileSync(process.execPath, [EXPO_CLI_PATH, "export", ...options], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ["ignore", "ignore", "inherit"],
  });
  return JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
}

/** Reads the bundle's source map, which names every module relative to the repository root. */
function getNonProductionSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const relativePaths = sources.map((source) => source.replace(ROOT_DIRECTORY, ""));
  if (!relativePaths.some((source) => /^\/?index\.ts$/.test(source))) {
    throw new Error(`${bundlePath}.map does not list index.ts, so its paths cannot be checked`);
  }
  return relativePaths.filter((source) => NON_PRODUCTION_PATH_PATTERN.test(source));
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "torquemark-bundles-"));
try {
  const { fileMetadata } = exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    console.log(`${platform}: ${(statSync(bundlePath).size / MEBIBYTE).toFixed(2)} MiB`);
    for (const source of getNonProductionSources(bundlePath)) {
      console.error(`The ${platform} production bundle contains ${source}`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
