import type { ReactNode } from "react";

/** What an ad vendor's adapter would offer. Either call may fail or never settle. */
export interface AdSlot {
  /** Resolves to the banner to draw, or to null when there is none. */
  showBanner(): Promise<ReactNode>;
  maybeShowInterstitial(): Promise<void>;
}
