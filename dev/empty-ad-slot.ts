import type { AdSlot } from "@/ads/ad-slot";

export const emptyAdSlot: AdSlot = {
  showBanner: async () => null,
  maybeShowInterstitial: async () => undefined,
};
