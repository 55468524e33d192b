import type { ReactNode } from "react";
import type { AdSlot } from "./ad-slot";

const MARKS_PER_INTERSTITIAL = 3;

interface AdContext {
  slot: AdSlot | undefined;
  isProjectOpen(): boolean;
  /** Kept across restarts. */
  marksSinceAd: { get(): number; set(count: number): void };
}

export interface AdRules {
  /** The banner for the project list, or null. */
  banner(): Promise<ReactNode>;
  markedPrinted(): void;
  projectClosed(): void;
  /** The app is opening a picker or a dialog, so the next return is not the user coming back. */
  steppingOut(): void;
  /** The app went to the background. */
  left(): void;
  returned(): void;
}

/** Nothing waits for the slot, and nothing hears of its failures. */
export function createAdRules({ slot, isProjectOpen, marksSinceAd }: AdContext): AdRules {
  let hasSteppedOut = false;
  let isAway = false;

  async function ask<Result>(call: (from: AdSlot) => Promise<Result>): Promise<Result | null> {
    try {
      return slot && !isProjectOpen() ? await call(slot) : null;
    } catch {
      return null;
    }
  }

  const showInterstitial = () => void ask((from) => from.maybeShowInterstitial());

  return {
    banner: () => ask((from) => from.showBanner()),
    markedPrinted: () => marksSinceAd.set(marksSinceAd.get() + 1),
    projectClosed() {
      hasSteppedOut = false;
      if (isProjectOpen() || marksSinceAd.get() < MARKS_PER_INTERSTITIAL) return;
      marksSinceAd.set(0);
      showInterstitial();
    },
    steppingOut() {
      hasSteppedOut = true;
    },
    left() {
      isAway = !hasSteppedOut;
      hasSteppedOut = false;
    },
    returned() {
      if (isAway) showInterstitial();
      isAway = false;
    },
  };
}
