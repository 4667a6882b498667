const onPlatform = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/src/**/*.test.ts?(x)"],
    setupFiles: [...preset.setupFiles, "<rootDir>/test/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transformIgnorePatterns: [
      "node_modules/(?!(@?react-native|@?expo|@react-navigation|@formatjs|@sentry|standard-navigation))",
    ],
  };
};

module.exports = { projects: ["ios", "android"].map(onPlatform), testTimeout: 60_000 };
