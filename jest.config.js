process.env.TZ = "Europe/London";

const ACCEPTANCE_SETUP_FILE = "<rootDir>/tests/support/setUpAcceptanceTests.ts";

function createProject(displayName, platform, testDirectory, setupFilesAfterEnv = []) {
  const preset = `jest-expo/${platform}`;
  const [defaultIgnorePattern, ...otherIgnorePatterns] = require(`${preset}/jest-preset`).transformIgnorePatterns;
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };

  return {
    displayName,
    preset,
    testMatch: [`<rootDir>/tests/${testDirectory}/**/*.test.{ts,tsx}`],
    resolver: "<rootDir>/tests/support/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/mockNativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/failOnConsoleOutput.ts", ...setupFilesAfterEnv],
    transform: { "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller }] },
    // geodesy is published as ES modules only.
    transformIgnorePatterns: [defaultIgnorePattern.replace("(?!(", "(?!(geodesy|"), ...otherIgnorePatterns],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject("unit", "ios", "unit"),
    createProject("ios", "ios", "acceptance", [ACCEPTANCE_SETUP_FILE]),
    createProject("android", "android", "acceptance", [ACCEPTANCE_SETUP_FILE]),
  ],
};
