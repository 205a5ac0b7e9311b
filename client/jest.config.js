// In UTC, no test could tell a local date from a UTC date.
process.env.TZ ??= "America/Los_Angeles";

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify/flash-list",
  "@iconify-icons",
  "pretendard-std",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // Each worker starts a server with a connection pool, and PostgreSQL allows 100 connections.
  maxWorkers: 2,
  // React Native loads lazily, so with an empty cache the first test pays for Babel.
  testTimeout: 180_000,
};
