import { startTransition, useEffect, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { Cancelled, createPace, type Pace } from "@/base/pace";

type Work<Result> = (pace: Pace) => Promise<Result>;

export interface Computed<Result> {
  /** The result for the present inputs, once there is one. */
  current: Result | undefined;
  /** The last result there was, to keep on screen meanwhile. */
  latest: Result | undefined;
  progress: SharedValue<number>;
}

/** Runs slow, pure work in slices, and starts again whenever the memoised `work` changes. Null pauses. */
export function useComputed<Result>(work: Work<Result> | null): Computed<Result> {
  const [done, setDone] = useState<{ work: Work<Result>; result: Result }>();
  const [crash, setCrash] = useState<{ error: unknown }>();
  const progress = useSharedValue(0);
  const isDone = done?.work === work;

  useEffect(() => {
    if (!work || isDone) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const pace = createPace({ signal, onProgress: (fraction) => progress.set(fraction) });
    // The first rest lets the render that asked for this reach the screen.
    pace
      .rest(0)
      .then(() => work(pace))
      .then(
        // A transition lets React render the result in slices too.
        (result) => !signal.aborted && startTransition(() => setDone({ work, result })),
        (error: unknown) => !(error instanceof Cancelled) && setCrash({ error }),
      );
    return () => controller.abort();
  }, [work, isDone, progress]);

  if (crash) throw crash.error;
  return { current: isDone ? done.result : undefined, latest: done?.result, progress };
}
