import { randomUUID } from "expo-crypto";
import { selectionAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { regionOf } from "@/base/region";
import type { Services } from "@/platform/services";
import { readResizedPhoto } from "./encode-photo";
import { files } from "./files";
import { createGraphics } from "./graphics";
import { pickers } from "./pickers";
import { print } from "./print";
import { records } from "./records";
import { share } from "./share";

export function createDeviceServices(): Services {
  return {
    records,
    files,
    pickers,
    readResizedPhoto,
    print,
    share,
    graphics: createGraphics(),
    region: regionOf(getLocales()[0]),
    tick: () => void selectionAsync(),
    now: () => new Date(),
    newId: randomUUID,
  };
}
