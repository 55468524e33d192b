import { expect, test } from "vitest";
import { missingPart } from "@/backup/format";
import { addElement } from "@/design/edits";
import { createElement } from "@/design/new-elements";
import { withCells } from "@/fill/list-edits";
import { withListEdit } from "@/projects/project-fill";
import {
  backup,
  calibration,
  customLayout,
  element,
  listFill,
  photo,
  printer,
  project,
  text,
} from "../../test/builders";
import { deviceWith, holdings } from "../../test/fakes/device";
import { openProject } from "./open-project";
import { pickPhoto } from "./photo-actions";
import { deletePrinter } from "./printer-actions";
import { duplicateProject } from "./project-actions";

const LATER = "2027-01-20T09:00:00.000Z";

function parts(id, rest = {}, cell = id) {
  const layout = customLayout({ id, ...rest });
  const elements = [text("{a}"), element("photo", [0, 0, 20, 10], { photoId: cell })];
  return {
    projects: [
      project({
        id,
        layout,
        elements,
        printerId: id,
        fill: listFill([["a"], [cell], [cell]]),
        ...rest,
      }),
    ],
    photos: [photo(cell)],
    layouts: [layout],
    printers: [printer({ id, ...rest })],
    calibrations: [calibration({ id, printerId: id, ...rest })],
  };
}

const joined = (first, second) =>
  backup(
    Object.fromEntries(Object.keys(first).map((kind) => [kind, [...first[kind], ...second[kind]]])),
  );
const BEFORE = joined(parts("kept"), parts("trashed", { deletedAt: LATER }));
const INCOMING = joined(
  parts("kept", { name: "Newer", updatedAt: LATER }, "changed"),
  parts("added"),
);

const ACTIONS = {
  async save({ device, bench }) {
    const open = await openProject(bench, "kept");
    device.nextPhoto = { outcome: "picked", photo: { ...photo(), type: "png" } };
    const request = await pickPhoto(bench, open, "library");
    open.edit((old) => ({
      ...old,
      design: addElement(old.design, createElement(old.design, "new", request)),
    }));
    open.edit((old) => withListEdit(old, (list) => withCells(list, 2, ["edited"])));
    open.close();
  },
  duplicate: ({ bench }) =>
    duplicateProject(bench, bench.library.store.getState().projects.get("kept"), "Copy"),
  purge({ device }) {
    device.now = new Date("2027-03-01T00:00:00Z");
    return device.launch();
  },
  restore: ({ device, bench }) => device.restore(bench, INCOMING),
  "deleting a printer": ({ bench }) => deletePrinter(bench, "kept"),
};

/** Runs the action until the power fails, and restarts. */
async function cutOff(action, writes) {
  const { device, bench } = await deviceWith(BEFORE);
  const { now } = device;
  let ids = 0;
  bench.services.newId = () => `id-${ids++}`;
  device.writesLeft = writes;
  await Promise.allSettled([action({ device, bench })]);
  await bench.library.save();
  const used = writes - device.writesLeft;
  Object.assign(device, { now, writesLeft: Infinity, nextPhoto: { outcome: "cancelled" } });
  const restarted = await device.launch();
  return { device, restarted, used, held: await holdings(restarted) };
}

test.each(Object.entries(ACTIONS))(
  "%s, cut off at any write, leaves each item whole, old or new",
  async (_, action) => {
    const old = (await cutOff(() => undefined, 0)).held;
    const finished = await cutOff(action, 1000);
    expect(finished.held).not.toEqual(old);

    for (let writes = 0; writes < finished.used; writes++) {
      const { held, restarted } = await cutOff(action, writes);
      const records = restarted.library.store.getState();
      expect(restarted.library.unreadable).toEqual([]);
      expect([...records.projects.values()].filter((each) => missingPart(each, records))).toEqual(
        [],
      );
      expect(
        [...records.calibrations.values()].filter(
          ({ printerId }) => !records.printers.has(printerId),
        ),
      ).toEqual([]);
      for (const key of new Set([...old.keys(), ...finished.held.keys(), ...held.keys()])) {
        expect(
          [old.get(key), finished.held.get(key)],
          `${key} after ${writes} writes`,
        ).toContainEqual(held.get(key));
      }
    }
  },
);

test("a restore that was cut off is completed by running it again", async () => {
  const finished = await cutOff(ACTIONS.restore, 1000);
  for (let writes = 0; writes < finished.used; writes++) {
    const { device, restarted } = await cutOff(ACTIONS.restore, writes);
    await device.restore(restarted, INCOMING);
    expect(await holdings(await device.launch())).toEqual(finished.held);
  }
});
