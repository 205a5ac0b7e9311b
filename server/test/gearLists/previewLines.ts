import { previewGearList } from "../../src/gearLists/service";

export function previewLines(...lines: string[]) {
  return previewGearList(Buffer.from(lines.join("\n")));
}
