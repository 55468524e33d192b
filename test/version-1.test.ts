import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { createDevice, deviceWith } from "./fakes/device";
import { check } from "./jobs";

const BACKUP_JSON = readFileSync("test/samples/version-1/backup.json", "utf8");
const STORAGE = JSON.parse(readFileSync("test/samples/version-1/storage.json", "utf8"));

async function launchOnSampleStorage() {
  const device = createDevice();
  for (const [key, value] of Object.entries(STORAGE.records)) device.values.set(key, value);
  for (const [path, content] of Object.entries(STORAGE.files)) {
    const bytes = Buffer.from(content, path.startsWith("photos/") ? "base64" : "utf8");
    device.blobs.set(path, new Blob([bytes]));
  }
  return { device, bench: await device.launch() };
}

describe.each([
  ["storage", launchOnSampleStorage],
  ["backup", () => deviceWith(BACKUP_JSON)],
])("the version 1 %s sample", (_, loadSample) => {
  test("keeps every field of every item", async () => {
    const { device, bench } = await loadSample();
    const { projects, photos, layouts, printers, calibrations } = JSON.parse(BACKUP_JSON);
    const expected = { projects, photos, layouts, printers, calibrations };
    expect(JSON.parse(await device.backUp(bench))).toMatchObject(expected);
  });

  test.each([
    ["prices", ["Thé", "Thé", "Mug"]],
    ["boxes", ["BOX-009a", "BOX-009a", "BOX-010a", "BOX-010a"]],
  ])("produces the labels of the project %s", async (projectId, expectedFirstLines) => {
    const { library } = (await loadSample()).bench;
    const project = await library.unpack(library.store.getState().projects.get(projectId));
    const { lines } = await check(project);
    expect(lines.map(([firstLine]) => firstLine)).toEqual(expectedFirstLines);
  });
});

test("every record of the version 1 storage sample is readable", async () => {
  const { bench } = await launchOnSampleStorage();
  expect(bench.library.unreadable).toEqual([]);
});
