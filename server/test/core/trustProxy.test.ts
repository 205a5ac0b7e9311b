import { expect, test } from "vitest";
import { buildProxyTrust } from "../../src/core/trustProxy";

test.each([
  ["127.0.0.1", 0, true],
  ["::ffff:172.18.0.1", 0, true],
  ["fd00::1", 0, true],
  ["203.0.113.7", 0, false],
  ["10.0.0.2", 1, false],
])("by default, trust in %s at hop %i is %s", (address, hopIndex, expected) => {
  expect(buildProxyTrust(undefined)(address, hopIndex)).toBe(expected);
});
