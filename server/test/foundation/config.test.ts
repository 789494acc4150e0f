import { expect, it } from "vitest";

import { parseConfig } from "../../src/config";
import { buildEnvironment } from "../support/testServer";

const ENVIRONMENT = buildEnvironment("postgres://127.0.0.1/torquemark");

it.each(["DATABASE_URL", "PUBLIC_URL", "SECRET_KEY"])("has no default for %s", (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: "" })).toThrow(`${name} must be set`);
});

it.each([
  ["SECRET_KEY", "short"],
  ["PORT", "http"],
  ["PUBLIC_URL", "torquemark.example.com"],
  ["DATABASE_URL", "mysql://127.0.0.1/torquemark"],
  ["CORS_ORIGINS", "*"],
])("refuses %s=%s and names the variable", (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}:`);
});

it("removes the trailing slash of PUBLIC_URL", () => {
  const config = parseConfig({ ...ENVIRONMENT, PUBLIC_URL: "https://example.com/" });

  expect(config.PUBLIC_URL).toBe("https://example.com");
});

it("allows no browser origin by default", () => {
  expect(parseConfig(ENVIRONMENT).CORS_ORIGINS).toEqual([]);
});
