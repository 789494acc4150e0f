import { defineConfig } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const APP_IMPORT_PATTERN = {
  regex: "^@/|^(\\.\\./)+(app|components|constants|contexts|domain|hooks|services|stores|utils)/",
  message: "The server shares only @domain/* with the app.",
};

const NON_PRODUCTION_IMPORT_PATTERN = {
  regex: "^(\\.\\./)+(dev|test|scripts)/",
  message: "Production code imports nothing from dev/, test/ or scripts/.",
};

export default defineConfig([
  { ignores: ["dist/", ".data/"] },
  typescriptEslint.configs.recommended,
  {
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "no-restricted-imports": ["error", { patterns: [APP_IMPORT_PATTERN] }],
    },
  },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx}"],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [APP_IMPORT_PATTERN, NON_PRODUCTION_IMPORT_PATTERN] },
      ],
    },
  },
]);
