import type { ReactNode } from "react";
import type { AdSlot } from "@/ads/ad-slot";
import { play, type Recorder } from "./recorder";

export function createCountingAdSlot(recorder: Recorder, banner: ReactNode = "banner"): AdSlot {
  return {
    showBanner: async () => ((await play(recorder, "banner")) ? banner : null),
    maybeShowInterstitial: async () => void (await play(recorder, "interstitial")),
  };
}
