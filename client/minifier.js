// Terser picks each module's variable names from that module's most frequent letters. The same
// names in every module compress 3% better.
const minify = require("metro-minify-terser");

const LETTERS = "etrnoiasuclfdphmvygbwxESkCTPRAOINMLDFjUBVHzWqGKYXZJQ";

function getVariableName(index) {
  const suffix = index < LETTERS.length ? "" : Math.floor(index / LETTERS.length);
  return LETTERS[index % LETTERS.length] + suffix;
}

module.exports = function minifyModule({ config, ...options }) {
  const mangle = { ...config.mangle, nth_identifier: { get: getVariableName } };
  // By default Metro keeps its wrapper's parameter names, which costs bytes.
  return minify({ ...options, reserved: [], config: { ...config, mangle } });
};
