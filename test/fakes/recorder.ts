/** How the next calls of a fake end. */
type Behaviour = "work" | "fail" | "cancel" | "hang";

export interface Recorder {
  /** The name of every call so far, in order. */
  calls: string[];
  behaviours: Record<string, Behaviour>;
}

export function createRecorder(): Recorder {
  return { calls: [], behaviours: {} };
}

/** Notes a call and plays its behaviour. Resolves to false for a cancel. */
export async function play({ calls, behaviours }: Recorder, name: string): Promise<boolean> {
  calls.push(name);
  if (behaviours[name] === "fail") throw new Error(`${name} failed`);
  if (behaviours[name] === "hang") await new Promise(() => undefined);
  return behaviours[name] !== "cancel";
}
