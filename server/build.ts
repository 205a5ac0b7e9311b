import { build } from "esbuild";
import packageJson from "./package.json" with { type: "json" };

await build({
  entryPoints: [
    "src/main.ts",
    "src/runAlerts.ts",
    "src/moderate.ts",
    "src/checkPermitSource.ts",
    { in: "src/gearLists/worker.ts", out: "gearListWorker" },
  ],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  // The contract is TypeScript source, so it is the one dependency that must be bundled.
  external: Object.keys(packageJson.dependencies).filter(name => name !== "@trailmuster/contract"),
});
