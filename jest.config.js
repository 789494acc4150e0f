const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };
const modulePathIgnorePatterns = ["<rootDir>/(server|bench|dev)/(node_modules|dist|\\.data)/"];

const toTestMatch = (directories) =>
  directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`);

/** Tests that render screens or call native modules run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: toTestMatch(["screens", "device"]),
    moduleNameMapper,
    modulePathIgnorePatterns,
    setupFilesAfterEnv: ["<rootDir>/test/support/jest/setUpNativeModules.ts"],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: toTestMatch(["domain", "services", "contract", "simulation", "config"]),
      moduleNameMapper,
      modulePathIgnorePatterns,
      transform: {
        "\\.[jt]sx?$": ["babel-jest", { caller: { name: "jest", isServer: true } }],
      },
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
