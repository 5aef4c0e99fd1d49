import { readdir } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";
import { writeAssets, writePreview } from "./rendering/imageFiles";
import { measureMargins, renderScene } from "./rendering/renderScene";
import type { PlantIllustration, Scene } from "./rendering/scene";

const PLANT_DIRECTORY = path.join(import.meta.dirname, "plants");
const DRAFT_SCALE = 1;
const FINAL_SCALE = 2;

async function listPlantIds(): Promise<string[]> {
  const fileNames = await readdir(PLANT_DIRECTORY);
  return fileNames.filter((name) => name.endsWith(".ts")).map((name) => path.basename(name, ".ts"));
}

async function loadPlant(id: string): Promise<PlantIllustration> {
  if (!(await listPlantIds()).includes(id)) throw new Error(`Unknown id "${id}": plants/${id}.ts does not exist.`);
  const plantModule = await import(pathToFileURL(path.join(PLANT_DIRECTORY, `${id}.ts`)).href);
  return plantModule.default;
}

async function renderPlant(id: string, isDraft: boolean): Promise<void> {
  const startTime = performance.now();
  const { composeScene, thumbnailRegion } = await loadPlant(id);
  const scene: Scene = { surfaces: [], strokes: [] };
  composeScene(scene);
  const buffer = renderScene(scene, isDraft ? DRAFT_SCALE : FINAL_SCALE);
  await writePreview(id, buffer, thumbnailRegion);
  const output = isDraft ? "draft" : `${await writeAssets(id, buffer, thumbnailRegion)} bytes`;
  const duration = Math.round(performance.now() - startTime);
  console.log(`${id}: ${output}, ${duration} ms, margins ${JSON.stringify(measureMargins(buffer))}`);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { draft: { type: "boolean", default: false } },
});

for (const id of positionals.length > 0 ? positionals : await listPlantIds()) {
  try {
    await renderPlant(id, values.draft);
  } catch (error) {
    console.error(`${id}: render failed`, error);
    process.exitCode = 1;
  }
}
