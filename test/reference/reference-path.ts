import path from "node:path";

/** A file in the folder of public test sets that REFERENCE_DIR names. */
export function referencePath(...parts: string[]): string {
  const folder = process.env.REFERENCE_DIR;
  if (!folder) throw new Error("Set REFERENCE_DIR to the folder that holds the public test sets.");
  return path.resolve(folder, ...parts);
}
