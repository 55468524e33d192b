import { Skia } from "@shopify/react-native-skia";
import { getLocales } from "expo-localization";
import { del, get, keys, set } from "idb-keyval";
import { regionOf } from "@/base/region";
import { records } from "@/platform/device/records";
import type { Services } from "@/platform/services";
import { emptyAdSlot } from "../empty-ad-slot";
import { createBlobFileStore } from "../file-store";
import { loadGraphics } from "../fonts";
import { fetchFont } from "./font-assets";
import { createPrintStandIn, createShareStandIn } from "./output";
import { pickers } from "./pickers";
import { resizePhoto } from "./resize-photo";

export async function createBrowserServices(): Promise<Services> {
  const files = createBlobFileStore({ keys: () => keys<string>(), get, set, delete: del });
  return {
    // AsyncStorage works in a browser as it is, on localStorage.
    records,
    files,
    pickers,
    readResizedPhoto: async (path, maxEdgePx) =>
      (await resizePhoto(await files.readBlob(path), maxEdgePx)).base64,
    print: createPrintStandIn(files),
    share: createShareStandIn(files),
    graphics: await loadGraphics(Skia, fetchFont),
    region: regionOf(getLocales()[0]),
    tick: () => undefined,
    now: () => new Date(),
    newId: () => crypto.randomUUID(),
    ads: emptyAdSlot,
  };
}
