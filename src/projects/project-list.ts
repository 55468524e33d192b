import { fold } from "@/base/fold";
import { MAX_NAME_LENGTH } from "@/base/record-fields";
import type { Project } from "./schema";

type Listed = Pick<Project, "name" | "updatedAt" | "deletedAt" | "design">;

/** The projects outside Trash whose name or words hold every word of the query, newest first. */
export function listProjects<Item extends Listed>(projects: Iterable<Item>, query: string): Item[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const matches = ({ name, design }: Item) => {
    const texts = design.elements.map((element) => (element.kind === "text" ? element.text : ""));
    const text = fold([name, ...texts].join(" "));
    return words.every((word) => text.includes(word));
  };
  return [...projects]
    .filter((project) => project.deletedAt === null && (words.length === 0 || matches(project)))
    .map((project) => ({ project, time: Date.parse(project.updatedAt) }))
    .sort((a, b) => b.time - a.time)
    .map(({ project }) => project);
}

/** `wanted`, with a number after it if another item has that name. */
export function freeName(wanted: string, others: Iterable<{ name: string }>): string {
  const taken = new Set([...others].map(({ name }) => name));
  const base = wanted.slice(0, MAX_NAME_LENGTH - 10);
  let name = base;
  for (let number = 2; taken.has(name); number++) name = `${base} ${number}`;
  return name;
}
