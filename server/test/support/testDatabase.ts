import { randomBytes } from "node:crypto";
import { createDatabase, dropDatabase, getDatabaseUrl } from "../../../dev/server/localDatabase";

export async function createTestDatabase() {
  const name = `trailmuster_test_${randomBytes(6).toString("hex")}`;
  await createDatabase(name);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
