import { createLogger } from "../../src/core/logger";

/** The production logger at its most verbose level, writing to `lines`. */
export function createLogRecorder() {
  const lines: string[] = [];
  return {
    logger: createLogger("debug", { write: line => lines.push(line) }),
    getText: () => lines.join(""),
    getEntries: (message: string) =>
      lines.map(line => JSON.parse(line)).filter(entry => entry.msg === message),
  };
}
