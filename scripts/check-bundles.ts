import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const USAGE = `Usage: tsx scripts/check-bundles.ts FOLDER
FOLDER is the output of: expo export --platform ios --platform android --source-maps --no-bytecode`;

// Expo lists each source by its path from the workspace root, such as "/src/base/region.ts".
const APP_SOURCE = /^\/src\//;
const UNSHIPPED_SOURCE = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function findProblems(folder: string): string[] {
  const bundles = existsSync(folder)
    ? readdirSync(folder).filter((name) => name.endsWith(".js"))
    : [];
  if (bundles.length === 0) return [`no bundle in ${folder}`];

  const maps = bundles.map((name) => path.join(folder, `${name}.map`));
  const missing = maps.filter((map) => !existsSync(map));
  if (missing.length > 0) return missing.map((map) => `no source map at ${map}`);

  const sources = maps.flatMap(
    (map) => sourceMapSchema.parse(JSON.parse(readFileSync(map, "utf8"))).sources,
  );
  // This also fails if Expo changes how it writes paths, which would blind the check below.
  if (!sources.some((source) => APP_SOURCE.test(source)))
    return ["the bundle holds nothing from src/"];
  return sources
    .filter((source) => UNSHIPPED_SOURCE.test(source))
    .map((source) => `the bundle holds ${source}`);
}

const exportFolder = process.argv[2];
if (!exportFolder) {
  console.error(USAGE);
  process.exit(2);
}

for (const platform of ["ios", "android"]) {
  const problems = findProblems(path.join(exportFolder, "_expo/static/js", platform));
  for (const problem of problems) console.error(`${platform}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`${platform}: no development or test code in the bundle`);
}
