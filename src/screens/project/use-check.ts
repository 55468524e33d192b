import { useIsFocused } from "expo-router";
import { useCallback, useState } from "react";
import type { Pace } from "@/base/pace";
import { type Computed, useComputed } from "@/components/hooks/use-computed";
import { type Checked, checkLabels } from "@/printing/check";
import type { Content } from "@/printing/job";

export interface Check extends Computed<Checked> {
  isStopped: boolean;
  setStopped(isStopped: boolean): void;
}

/** Checks every label behind the screen, and again whenever the content changes while it is in front. */
export function useCheck(content: Content, isEnabled = true): Check {
  const [isStopped, setStopped] = useState(false);
  const isFocused = useIsFocused();
  const work = useCallback((pace: Pace) => checkLabels(content, pace), [content]);
  return {
    ...useComputed(isEnabled && isFocused && !isStopped ? work : null),
    isStopped,
    setStopped,
  };
}
