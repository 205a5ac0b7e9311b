const SCRIPT_PATTERN = "\\.[jt]sx?$";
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
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // The preset leaves `import()` to Metro.
  const plugins = ["@babel/plugin-transform-dynamic-import"];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transform: { [SCRIPT_PATTERN]: [transformer, { ...babelOptions, plugins }] },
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
