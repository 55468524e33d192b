import { useEffect, useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { createPace, type Pace } from "@/base/pace";

type TaskState =
  | { status: "idle" }
  | { status: "running"; label: string }
  | { status: "failed"; message: string };

/** Something that the user starts, which takes time and can fail. */
export interface Task {
  state: TaskState;
  isRunning: boolean;
  progress: SharedValue<number>;
  run(label: string, work: (pace: Pace) => Promise<unknown>): void;
  cancel(): void;
}

const IDLE: TaskState = { status: "idle" };

/** Leaving the screen, or running it again, cancels the task. */
export function useTask(describe: (error: unknown) => string): Task {
  const [state, setState] = useState(IDLE);
  const progress = useSharedValue(0);
  const current = useRef<AbortController>(null);
  useEffect(() => () => current.current?.abort(), []);

  function cancel() {
    current.current?.abort();
    setState(IDLE);
  }

  function run(label: string, work: (pace: Pace) => Promise<unknown>) {
    current.current?.abort();
    current.current = new AbortController();
    const { signal } = current.current;
    const settle = (next: TaskState) => !signal.aborted && setState(next);
    progress.set(0);
    setState({ status: "running", label });
    work(createPace({ signal, onProgress: (fraction) => progress.set(fraction) })).then(
      () => settle(IDLE),
      (error: unknown) => settle({ status: "failed", message: describe(error) }),
    );
  }

  return { state, isRunning: state.status === "running", progress, run, cancel };
}
