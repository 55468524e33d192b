/** Half a frame at 30 frames a second, so touches are answered while long work runs. */
const SLICE_MS = 16;

export class Cancelled extends Error {}

/**
 * Lets long work share the one JavaScript thread:
 * `if (pace.due()) await pace.rest(done / total)`.
 */
export interface Pace {
  due(): boolean;
  /** Reports progress from 0 to 1, lets the screen draw, and throws `Cancelled` if asked to stop. */
  rest(fraction: number): Promise<void>;
}

interface PaceOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export function createPace({ signal, onProgress }: PaceOptions = {}): Pace {
  let sliceEnd = Date.now() + SLICE_MS;
  return {
    due: () => Date.now() >= sliceEnd,
    async rest(fraction) {
      if (!signal?.aborted) onProgress?.(fraction);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted) throw new Cancelled();
      sliceEnd = Date.now() + SLICE_MS;
    },
  };
}

/** The pace of one stage, whose own 0 to 1 is reported as `from` to `to` of the whole. */
export function stageOf(pace: Pace, from: number, to: number): Pace {
  return { due: pace.due, rest: (fraction) => pace.rest(from + fraction * (to - from)) };
}
