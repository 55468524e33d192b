import type { Services } from "@/platform/services";
import { play, type Recorder } from "./recorder";

/** Records what goes to the device, and lets a test make each kind of call fail, hang or be cancelled. */
export function withRecording(services: Services, recorder: Recorder): Services {
  const { records, print, share, pickers } = services;
  return {
    ...services,
    records: {
      ...records,
      keys: () => play(recorder, "keys").then(records.keys),
      write: (key, value) => play(recorder, "write").then(() => records.write(key, value)),
    },
    print: {
      ...print,
      renderPdf: (chunk, path) => play(recorder, "render").then(() => print.renderPdf(chunk, path)),
      openDialog: async () => ((await play(recorder, "print")) ? "sent" : "cancelled"),
    },
    share: {
      async open(path, type) {
        if (await play(recorder, "share")) await share.open(path, type);
      },
    },
    pickers: {
      ...pickers,
      // A camera that is cancelled here is one whose permission was refused.
      photo: async (source) =>
        (await play(recorder, source)) ? pickers.photo(source) : { outcome: "denied" },
    },
    tick: () => void play(recorder, "tick"),
    graphics: {
      ...services.graphics,
      get skia() {
        if (recorder.behaviours.draw === "fail") throw new Error("draw failed");
        return services.graphics.skia;
      },
    },
  };
}
