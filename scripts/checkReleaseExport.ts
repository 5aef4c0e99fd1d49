// Fails if a bundle in dist/ contains development code. Run `expo export --source-maps` first.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const TOOLING_PATH_PATTERN = /^\/(dev|tests|scripts)\//;
const ENTRY_POINT_PATH = "/index.ts";

function listSourcePaths(platform: string): string[] {
  const bundleDirectory = path.join("dist/_expo/static/js", platform);
  const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith(".map"));
  if (!sourceMapName) throw new Error(`No source map in ${bundleDirectory}`);

  const sourceMap = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), "utf8")) as {
    sources: string[];
  };
  return sourceMap.sources;
}

for (const platform of ["ios", "android"]) {
  const sourcePaths = listSourcePaths(platform);
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) throw new Error(`The ${platform} source map lacks ${ENTRY_POINT_PATH}`);

  const toolingPaths = sourcePaths.filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath));
  if (toolingPaths.length > 0) throw new Error(`The ${platform} bundle contains ${toolingPaths.join(", ")}`);
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/, tests/ or scripts/`);
}
