const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const NON_PRODUCTION_DIRECTORIES = ["dev", "test", "e2e", "bench", "server"];
const SCREEN_DIRECTORIES = ["app"];
const VIEW_DIRECTORIES = ["components", "hooks", "contexts"];
const DATA_DIRECTORIES = ["services", "stores"];
const SUPPORT_DIRECTORIES = ["constants", "utils"];

const toGlobs = (directories) => directories.map((directory) => `${directory}/**/*.{ts,tsx}`);

const PRODUCTION_FILES = [
  "index.ts",
  ...toGlobs([
    ...SCREEN_DIRECTORIES,
    ...VIEW_DIRECTORIES,
    ...DATA_DIRECTORIES,
    ...SUPPORT_DIRECTORIES,
    "domain",
  ]),
];

/** Forbids files in `directories` to import from `forbiddenDirectories` or non-production code. */
function restrictImports(directories, forbiddenDirectories) {
  const names = [...forbiddenDirectories, ...NON_PRODUCTION_DIRECTORIES].join("|");
  const message = "Imports point one way: app, components and hooks, stores and services, domain.";
  return {
    files: toGlobs(directories),
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: `^(@|(\\.\\./)*\\.\\.)/(${names})/`, message }] },
      ],
    },
  };
}

const HERMES_MESSAGE = "Hermes does not provide this API on every supported phone.";

module.exports = defineConfig([
  { ignores: ["server/", "**/dist/", "**/.expo/", "**/.data/", "services/api/schema.d.ts"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // TypeScript checks these, and much faster.
      "import/namespace": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: [...PRODUCTION_FILES, "dev/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: HERMES_MESSAGE },
        { name: "Buffer", message: HERMES_MESSAGE },
        { name: "__DEV__", message: "Hand development behavior in from dev/ instead." },
      ],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "toReversed", "toSpliced", "groupBy"].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...["RelativeTimeFormat", "PluralRules", "ListFormat"].map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: toGlobs([...SCREEN_DIRECTORIES, ...VIEW_DIRECTORIES]),
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]",
          message: "Colors come from constants/theme.ts.",
        },
      ],
    },
  },
  restrictImports(SCREEN_DIRECTORIES, []),
  restrictImports(VIEW_DIRECTORIES, SCREEN_DIRECTORIES),
  restrictImports(
    [...DATA_DIRECTORIES, ...SUPPORT_DIRECTORIES],
    [...SCREEN_DIRECTORIES, ...VIEW_DIRECTORIES],
  ),
  {
    files: toGlobs(["domain"]),
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(?!\\./)", message: "domain/ has no dependencies." }] },
      ],
    },
  },
]);
