import { randomUUID } from "node:crypto";
import { regionOf } from "@/base/region";
import type { Graphics } from "@/drawing/graphics";
import type { Services } from "@/platform/services";
import type { PrintPlatform } from "@/printing/document";
import { createBlobFileStore } from "../file-store";

function needsScreen(): never {
  throw new Error("This service needs a screen");
}

/** The app with no screen and nothing stored, as far as the HTML that it would print. */
export function createNodeServices(graphics: Graphics, platform: PrintPlatform): Services {
  const values = new Map<string, string>();
  return {
    records: {
      keys: async () => [...values.keys()],
      read: async (keys) => keys.map((key) => values.get(key) ?? null),
      write: async (key, value) => void values.set(key, value),
      remove: async (key) => void values.delete(key),
    },
    files: createBlobFileStore(new Map()),
    pickers: { file: needsScreen, photo: needsScreen, interruptedPhoto: needsScreen },
    readResizedPhoto: needsScreen,
    print: { platform, renderPdf: needsScreen, openDialog: needsScreen },
    share: { open: needsScreen },
    graphics,
    region: regionOf({ languageTag: "en-US", regionCode: "US" }),
    tick: needsScreen,
    now: () => new Date(),
    newId: randomUUID,
  };
}
