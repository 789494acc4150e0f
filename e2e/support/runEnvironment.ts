/** What the global setup prepares once for all tests of a run. */
export interface RunEnvironment {
  previewUrl: string;
  printUrl: string;
  /** Each test gets a copy of this seeded database. */
  templateDatabaseName: string;
  /** Media is stored by hash, so the copies can share one directory. */
  mediaDirectory: string;
  /** Lists the screenshots of this run, one path a line, for the contact sheets. */
  captureLogPath: string;
}

/** Playwright's workers inherit the environment of the global setup. */
export function setRunEnvironment(environment: RunEnvironment) {
  process.env.E2E_RUN_ENVIRONMENT = JSON.stringify(environment);
}

export function getRunEnvironment(): RunEnvironment {
  const json = process.env.E2E_RUN_ENVIRONMENT;
  if (!json) throw new Error("E2E_RUN_ENVIRONMENT is not set by the global setup");
  return JSON.parse(json);
}
