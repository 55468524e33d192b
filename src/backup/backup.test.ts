import { randomBytes } from "node:crypto";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { SYMBOLOGIES } from "@/barcodes/symbology";
import { createPace } from "@/base/pace";
import { startingValue } from "@/design/new-elements";
import { INK_NAMES } from "@/drawing/inks";
import { shareBackup } from "@/stores/backup-actions";
import { openProject } from "@/stores/open-project";
import { deletePrinter } from "@/stores/printer-actions";
import { printJob } from "../../dev/node/print-job";
import {
  backup,
  barcode,
  calibration,
  customLayout,
  element,
  listFill,
  numberingFill,
  photo,
  pickedFile,
  printer,
  project,
  text,
} from "../../test/builders";
import { createDevice, deviceWith, holdings } from "../../test/fakes/device";
import { BackupRefused, MAX_BACKUP_BYTES } from "./format";
import { readBackup } from "./read-backup";

const picture = (photoId) => element("photo", [40, 2, 20, 10], { photoId });
const FULL = backup({
  projects: [
    project({
      layout: customLayout(),
      printerId: "printer",
      elements: [text("{a}"), picture("photo"), barcode("QR", "{a}", [2, 20, 15, 15])],
      fill: listFill([["a"], ["1"]]),
    }),
  ],
  photos: [photo()],
  layouts: [customLayout()],
  printers: [printer()],
  calibrations: [calibration()],
});

/** Each project's print HTML, or the reason that it has none. */
async function printed(bench) {
  const pages = [];
  for (const id of bench.library.store.getState().projects.keys()) {
    const { project: whole } = (await openProject(bench, id)).store.getState();
    pages.push(
      await printJob(bench, whole).then(
        ({ document }) => document.chunks.map((chunk) => chunk.html).join(""),
        ({ message }) => message,
      ),
    );
  }
  return pages;
}

test("a backup, restored into an empty app, gives the same data and the same print HTML", async () => {
  const words = fc.string({ unit: "binary", maxLength: 12 });
  const box = fc
    .tuple(fc.nat(30), fc.nat(20), fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 18 }))
    .map((sides) => sides.map((mm) => mm * 1.01));
  const common = fc.record({
    rotation: fc.constantFrom(0, 90, 180, 270),
    color: fc.constantFrom(...INK_NAMES),
  });
  const own = fc.oneof(
    words.map((typed) => ({ kind: "text", text: `${typed} {a}` })),
    fc.constantFrom(...SYMBOLOGIES).map((symbology) => ({
      kind: "barcode",
      symbology,
      value: startingValue(symbology),
      showText: true,
    })),
    fc.record({
      kind: fc.constantFrom("rect", "ellipse", "line"),
      strokeMm: fc.nat(3),
      filled: fc.boolean(),
    }),
    fc.record({
      kind: fc.constant("date"),
      offsetDays: fc.nat(400),
      format: fc.constant("D MMM"),
      prefix: words,
    }),
    fc.constant({ kind: "icon", iconKey: "gift" }),
  );
  const elements = fc.array(
    fc
      .tuple(box, common, own)
      .map(([at, shared, rest]) => element(rest.kind, at, { ...shared, ...rest })),
    { maxLength: 5 },
  );
  const fill = fc.oneof(
    fc.constant({}),
    fc.nat(40).map((count) => numberingFill(count)),
    fc.array(fc.tuple(words, words)).map((rows) => listFill([["a", "b"], ...rows])),
  );
  const drafts = fc.uniqueArray(
    fc.record({
      id: words.map((id) => `p${id}`),
      name: words,
      elements,
      fill,
      skipFirst: fc.nat(5),
    }),
    { selector: ({ id }) => id, maxLength: 3 },
  );

  await fc.assert(
    fc.asyncProperty(drafts, async (list) => {
      const projects = [
        ...FULL.projects,
        ...list.map((draft) => project({ ...draft, layoutId: "a4-21", printerId: "printer" })),
      ];
      const first = await deviceWith({ ...FULL, projects });
      const second = await deviceWith(await first.device.backUp(first.bench));
      const held = await holdings(second.bench);
      expect(projects.map(({ id }) => held.get(`project ${id}`))).toEqual(projects);
      expect(held).toEqual(await holdings(first.bench));
      expect(await printed(second.bench)).toEqual(await printed(first.bench));
    }),
    { numRuns: 40 },
  );
});

test("a mutated backup is refused whole, or restores and prints with no markup and no stray file", async () => {
  const pathsOf = (value) =>
    Object.entries(value && typeof value === "object" ? value : {}).flatMap(([key, inner]) => [
      [key],
      ...pathsOf(inner).map((path) => [key, ...path]),
    ]);
  const oddities = fc.constantFrom(
    undefined,
    null,
    0,
    -1,
    1e-9,
    1e9,
    1e300,
    "",
    "../../x",
    '"/><script>',
    "__proto__",
    [],
    {},
    true,
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...pathsOf(FULL)), oddities, async (path, oddity) => {
      const mutated = structuredClone(FULL);
      path.slice(0, -1).reduce((value, key) => value[key], mutated)[path.at(-1)] = oddity;
      const device = createDevice();
      const outcome = await device.restore(await device.launch(), mutated).catch((error) => error);
      expect(
        Array.isArray(outcome) ||
          (outcome instanceof BackupRefused && device.values.size + device.blobs.size === 0),
      ).toBe(true);

      const bench = await device.launch();
      expect(bench.library.unreadable).toEqual([]);
      expect(
        [...device.blobs.keys()].filter((name) => !/^(photos|lists)\/[\w-]+\.\w+$/.test(name)),
      ).toEqual([]);
      for (const html of await printed(bench)) {
        expect(html).toMatch(/^(<!DOCTYPE|That makes|There (is|are) no)/);
        expect(html).not.toMatch(/<script|NaN|Infinity/);
      }
    }),
    { numRuns: 1000 },
  );
});

describe("restoring", () => {
  test.each([
    ["a newer version", { ...FULL, version: 2 }, { kind: "newer" }],
    ["a cut file", JSON.stringify(FULL).slice(0, -40), { kind: "cut" }],
    ["other JSON", { version: 3, name: "package" }, { kind: "foreign" }],
    ["a CSV file", "a,b\n1,2", { kind: "foreign" }],
    ["a missing photo", { ...FULL, photos: [] }, { kind: "broken-reference", to: "photos" }],
    ["a missing layout", { ...FULL, layouts: [] }, { kind: "broken-reference", to: "layouts" }],
    ["a missing printer", { ...FULL, printers: [] }, { kind: "broken-reference", to: "printers" }],
    [
      "a photo that is markup",
      { ...FULL, photos: [{ ...photo(), base64: '/9j/"/><' }] },
      { kind: "bad-item", of: "photos" },
    ],
    [
      "a layout that overruns its page",
      { ...FULL, layouts: [customLayout({ cols: 4 })] },
      { kind: "bad-item", of: "layouts" },
    ],
    [
      "one id twice",
      { ...FULL, printers: [printer(), printer()] },
      { kind: "bad-item", of: "printers", place: 2 },
    ],
  ])("refuses %s", async (_, content, refusal) => {
    await expect(readBackup(pickedFile(content), createPace())).rejects.toMatchObject({ refusal });
  });

  test("refuses a file past the limit without reading it", async () => {
    const file = { size: MAX_BACKUP_BYTES + 1, bytes: () => expect.unreachable() };
    await expect(readBackup(file, createPace())).rejects.toMatchObject({
      refusal: { kind: "too-large" },
    });
  });

  test("twice writes nothing the second time", async () => {
    const { device, bench } = await deviceWith(FULL);
    device.writesLeft = 9;
    expect(await device.restore(bench, FULL)).toMatchObject(
      Array.from({ length: 5 }, () => ({ added: 0, updated: 0, unchanged: 1 })),
    );
    expect(device.writesLeft).toBe(9);
  });

  test("compares times as moments, and keeps newer work", async () => {
    const { device, bench } = await deviceWith(backup({ projects: [project({ name: "Mine" })] }));
    await device.restore(
      bench,
      backup({ projects: [project({ name: "Earlier", updatedAt: "2027-01-07T10:00:00+02:00" })] }),
    );
    expect((await holdings(bench)).get("project project").name).toBe("Mine");
  });

  test("mends an unreadable record and a lost photo, and still keeps what was unreadable", async () => {
    const { device, bench } = await deviceWith(FULL);
    const whole = await holdings(bench);
    device.values.set("projects/project", "torn");
    device.blobs.clear();
    await device.restore(await device.launch(), FULL);
    expect(await holdings(await device.launch())).toEqual(whole);
    expect([...device.values.values()]).toContain("torn");
  });

  test("mends a project whose list's file is lost", async () => {
    const { device, bench } = await deviceWith(FULL);
    const whole = await holdings(bench);
    device.blobs.clear();
    await device.restore(bench, FULL);
    expect(await holdings(await device.launch())).toEqual(whole);
  });
});

describe("the app never writes a backup that it would refuse", () => {
  test("after a project's printer is deleted", async () => {
    const { device, bench } = await deviceWith(FULL);
    deletePrinter(bench, "printer");
    expect(await readBackup(pickedFile(await device.backUp(bench)), createPace())).toMatchObject({
      projects: [{ printerId: null }],
      calibrations: [],
    });
  });

  test("when a project's files are lost", async () => {
    const { device, bench } = await deviceWith({
      ...FULL,
      projects: [...FULL.projects, project({ id: "plain", name: "Plain" })],
    });
    device.blobs.clear();
    expect(await shareBackup(bench, "backup", createPace())).toEqual(["Project"]);
    expect(
      (await readBackup(pickedFile(await device.lastShared()), createPace())).projects,
    ).toMatchObject([{ name: "Plain" }]);
  });

  test("when it would be too large", async () => {
    const { device, bench } = await deviceWith(FULL);
    const { read } = bench.services.files;
    bench.services.files.read = async (path, encoding) =>
      encoding === "base64" ? "/9j/".repeat(MAX_BACKUP_BYTES / 4) : read(path, encoding);
    await expect(device.backUp(bench)).rejects.toMatchObject({ refusal: { kind: "too-large" } });
    expect([...device.blobs.keys()].filter((path) => path.startsWith("outbox"))).toEqual([]);
  });
});

test("500 projects, 50 photos and five 2 MB lists fit Android's limits through a backup and restore", async () => {
  const jpeg = () =>
    Buffer.concat([Buffer.of(255, 216, 255), randomBytes(300_000)]).toString("base64");
  const photos = Array.from({ length: 50 }, (_, index) => ({
    ...photo(`photo-${index}`),
    base64: jpeg(),
  }));
  const rows = Array.from({ length: 40_000 }, (_, index) => [
    `Guest number ${index}`,
    "1234 Long Meadow Lane",
    "Portland",
  ]);
  const lines = Array.from({ length: 9 }, (_, index) =>
    text("A line of {a} on the label", [2, index * 2, 36, 2]),
  );
  const projects = Array.from({ length: 500 }, (_, index) =>
    project({
      id: `project-${index}`,
      elements: [...lines, picture(`photo-${index % 50}`)],
      fill: index < 5 ? listFill([["a", "b", "c"], ...rows]) : {},
    }),
  );
  const first = await deviceWith(backup({ projects, photos }));
  const file = await first.device.backUp(first.bench);
  const second = await deviceWith(file);
  const held = await holdings(second.bench);
  expect([
    held.size,
    held.get("project project-4").fill.list.rows.length,
    held.get("photo photo-49").base64,
  ]).toEqual([550, 40_000, photos[49].base64]);
  expect((await second.device.backUp(second.bench)) === file).toBe(true);
});

test("a project that a restore moves to Trash survives the next start", async () => {
  const { device, bench } = await deviceWith(backup({ projects: [project()] }));
  const deletedAt = "2027-01-08T09:00:00.000Z";
  device.now = new Date("2027-03-01T09:00:00.000Z");
  await device.restore(bench, backup({ projects: [project({ deletedAt, updatedAt: deletedAt })] }));
  const { projects } = (await device.launch()).library.store.getState();
  expect(projects.get("project").deletedAt).toBe(device.now.toISOString());
});

test("the only printer restored to a new phone becomes the default", async () => {
  const { bench } = await deviceWith(FULL);
  expect(bench.library.preferences().lastPrinterId).toBe("printer");
});
