process.env.TZ ??= "Europe/London";

function createProject(displayName, platform, testDirectory) {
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
    setupFilesAfterEnv: ["<rootDir>/tests/support/failOnConsoleOutput.ts"],
    transform: { "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller }] },
    // geodesy is published as ES modules only.
    transformIgnorePatterns: [defaultIgnorePattern.replace("(?!(", "(?!(geodesy|"), ...otherIgnorePatterns],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject("unit", "ios", "unit"),
    createProject("ios", "ios", "acceptance"),
    createProject("android", "android", "acceptance"),
  ],
};
