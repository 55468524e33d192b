import { afterEach, describe, expect, test, vi } from "vitest";
import { createPace } from "@/base/pace";
import { withCells } from "@/fill/list-edits";
import { setFillMode, withListEdit } from "@/projects/project-fill";
import { withLayout } from "@/projects/project-layout";
import { outboxPath } from "@/storage/outbox";
import {
  backup,
  customLayout,
  element,
  listFill,
  photo,
  project,
  stockLayout,
  text,
} from "../../test/builders";
import { createDevice, deviceWith, holdings } from "../../test/fakes/device";
import { saveLayout } from "./layout-actions";
import { openProject } from "./open-project";
import { printPages } from "./output-actions";
import { pickPhoto } from "./photo-actions";
import { deleteForever, duplicateProject, trashProject } from "./project-actions";

const picture = element("photo", [0, 0, 20, 10], { photoId: "photo" });
const rich = project({ elements: [text("{a}"), picture], fill: listFill([["a"], ["1"]]) });
const withRich = () => deviceWith(backup({ projects: [rich], photos: [photo()] }));
const stored = (bench, id = "project") => bench.library.store.getState().projects.get(id);
const folders = (device) => [...device.blobs.keys()].map((path) => path.split("/")[0]).sort();
const withElements = (elements) => (old) => ({ ...old, design: { ...old.design, elements } });

afterEach(() => vi.useRealTimers());

describe("an open project", () => {
  test("saves once, 500 ms after the last edit, and leaves its list's file alone", async () => {
    const { device, bench } = await withRich();
    const open = await openProject(bench, "project");
    vi.useFakeTimers();
    device.writesLeft = 100;
    for (const name of ["A", "Ab"]) {
      open.edit((old) => ({ ...old, name }));
      await vi.advanceTimersByTimeAsync(499);
    }
    expect(device.writesLeft).toBe(100);
    await vi.advanceTimersByTimeAsync(1);
    expect(device.writesLeft).toBe(99);
    expect(JSON.parse(device.values.get("projects/project"))).toMatchObject({
      version: 1,
      data: { name: "Ab", updatedAt: device.now.toISOString() },
    });
  });

  test("is not changed by being looked at", async () => {
    const { bench } = await withRich();
    const before = stored(bench);
    (await openProject(bench, "project")).close();
    expect(stored(bench)).toBe(before);
  });

  test("undoes a run of typing as one step, and a change of layout with its used cells", async () => {
    const start = project({ usedCells: [3] });
    const open = await openProject(
      (await deviceWith(backup({ projects: [start] }))).bench,
      "project",
    );
    for (const typed of ["a", "ab"]) open.edit(withElements([text(typed)]), "typing");
    const afterTyping = open.store.getState().project;
    open.edit((old) => withLayout(old, stockLayout("a4-65")));
    const last = open.store.getState().project;
    const visited = ["undo", "undo", "undo", "redo", "redo"].map((step) => {
      open[step]();
      return open.store.getState().project;
    });
    expect(visited).toEqual([afterTyping, start, start, afterTyping, last]);
    expect(last.usedCells).toEqual([]);
  });

  test("turns numbering off when the text that it added is undone", async () => {
    const { bench } = await deviceWith(backup({ projects: [project()] }));
    const open = await openProject(bench, "project");
    open.edit((current) => setFillMode(current, "numbering", "id"));
    open.undo();
    expect(open.store.getState().project).toEqual(project());
  });

  test("gets the photo that was being taken when Android ended the app", async () => {
    const { device, bench } = await deviceWith(backup({ projects: [project({ elements: [] })] }));
    device.recorder.behaviours.camera = "hang";
    void pickPhoto(bench, await openProject(bench, "project"), "camera");
    await bench.library.save();
    device.nextPhoto = { outcome: "picked", photo: { ...photo(), type: "png" } };
    await device.launch();
    expect(stored(await device.launch()).design.elements).toMatchObject([{ kind: "photo" }]);
    expect(folders(device)).toEqual(["photos"]);
  });
});

describe("files", () => {
  test("stay for a duplicate and for Trash, and go with their last user", async () => {
    const { device, bench } = await withRich();
    duplicateProject(bench, stored(bench), "Copy");
    const [, copy] = bench.library.store.getState().projects.values();
    trashProject(bench, copy);
    await deleteForever(bench, ["project"]);
    expect(folders(device)).toEqual(["lists", "photos"]);
    await deleteForever(bench, [copy.id]);
    expect([folders(device), [...device.values.keys()]]).toEqual([[], []]);
  });

  test("stay for an undo step", async () => {
    const { device, bench } = await withRich();
    const open = await openProject(bench, "project");
    open.edit(withElements([]));
    open.edit((old) => withListEdit(old, (list) => withCells(list, 2, ["2"])));
    open.flush();
    await bench.library.tidy();
    expect(folders(device)).toEqual(["lists", "lists", "photos"]);
    open.close();
    await bench.library.save();
    expect(folders(device)).toEqual(["lists"]);
  });

  test.each([
    ["is damaged", '{"version":1,"data":{"id":'],
    ["is from a later version", JSON.stringify({ version: 2, data: rich })],
    ["is too large for Android to read", "x".repeat(3_000_000)],
  ])("stay, with the record, when a record %s", async (_, value) => {
    const { device } = await deviceWith(
      backup({ projects: [rich, project({ id: "other" })], photos: [photo()] }),
    );
    device.values.set("projects/project", value);
    const { library } = await device.launch();
    expect([library.unreadable, [...library.store.getState().projects.keys()]]).toEqual([
      ["projects/project"],
      ["other"],
    ]);
    expect([
      device.values.get("projects/project"),
      device.values.has("photos/photo"),
      folders(device),
    ]).toEqual([value, true, ["lists", "photos"]]);
  });

  test("stay when the store comes back empty", async () => {
    const { device } = await withRich();
    device.values.clear();
    await device.launch();
    expect(folders(device)).toEqual(["lists", "photos"]);
  });

  test("that were shared go at the next start", async () => {
    const { device, bench } = await withRich();
    await device.backUp(bench);
    expect(folders(device)).toContain("outbox");
    await device.launch();
    expect(folders(device)).toEqual(["lists", "photos"]);
  });

  test.each([
    ["../../etc/passwd", "etc passwd"],
    ["Jörg: 50%?", "Jörg 50%"],
    ["..", "Peelwell"],
    ["😀".repeat(99), "😀".repeat(60)],
  ])("named %j are shared as %j", (name, safe) => {
    expect(outboxPath({ newId: () => "id" }, name, "pdf")).toBe(`outbox/id/${safe}.pdf`);
  });
});

test("a full store keeps the change in memory, and saves it once there is room", async () => {
  const large = (id) =>
    project({ id, elements: Array.from({ length: 100 }, () => text("x".repeat(4000))) });
  const { device, bench } = await deviceWith(
    backup({ projects: Array.from({ length: 15 }, (_, index) => large(`p${index}`)) }),
  );
  duplicateProject(bench, stored(bench, "p0"), "One too many");
  expect([await bench.library.save(), bench.library.store.getState().unsaved]).toEqual([
    false,
    true,
  ]);
  await deleteForever(bench, ["p1"]);
  expect(bench.library.store.getState().unsaved).toBe(false);
  expect(await holdings(await device.launch())).toEqual(await holdings(bench));
});

test("a layout with another grid forgets the cells that were marked on it", async () => {
  const layout = customLayout();
  const { bench } = await deviceWith(
    backup({ layouts: [layout], projects: [project({ layout, usedCells: [20], skipFirst: 1 })] }),
  );
  saveLayout(bench, { ...layout, cols: 2 });
  expect(stored(bench)).toMatchObject({ usedCells: [], skipFirst: 0 });
});

test("a renderer that never answers times out, and the next PDF waits for that", async () => {
  const device = createDevice();
  const bench = await device.launch();
  const print = () =>
    printPages(
      bench,
      { title: "a", size: { width: 50, height: 50 }, count: 1, marksOf: () => [] },
      createPace(),
    );
  vi.useFakeTimers();
  device.recorder.behaviours.render = "hang";
  const outcomes = Promise.allSettled([print(), print()]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(device.recorder.calls.filter((call) => call === "render")).toHaveLength(1);
  device.recorder.behaviours.render = "work";
  await vi.advanceTimersByTimeAsync(250_000);
  expect(await outcomes).toMatchObject([{ reason: { reason: "timed-out" } }, { value: "sent" }]);
});
