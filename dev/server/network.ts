import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

export function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find(address => address?.family === "IPv4" && !address.internal)?.address;
}

export async function assertPortIsFree(port: number): Promise<void> {
  // macOS lets a wildcard listener share a port with a loopback one, so both are tried.
  for (const host of [undefined, "127.0.0.1"]) {
    const server = createServer().listen(port, host);
    await once(server, "listening").catch(() => {
      throw new Error(`Port ${port} is in use. Stop the program that holds it (lsof -i :${port}).`);
    });
    await once(server.close(), "close");
  }
}
