import { readBackup } from "@/backup/read-backup";
import type { Pace } from "@/base/pace";
import { designNeeds } from "@/design/needs";
import { readListFile } from "@/fill/read-list";
import { listFailure, restoreFailure } from "@/i18n/failure-messages";
import { blockerMessage, findingMessage } from "@/i18n/problem-messages";
import { findLayout } from "@/layouts/stock";
import type { PickedFile } from "@/platform/services";
import type { PrintDocument } from "@/printing/document";
import { sheetsOf } from "@/printing/job";
import { withFill } from "@/projects/project-fill";
import type { Project } from "@/projects/schema";
import { restoreBackup } from "@/stores/backup-actions";
import { openProject } from "@/stores/open-project";
import { checkNow, documentOf, labelPages } from "@/stores/output-actions";
import type { Workbench } from "@/stores/workbench";

/** With no screen to keep alive, work never has to pause. */
export const FLAT_OUT: Pace = { due: () => false, rest: async () => undefined };

export interface PrintJob {
  document: PrintDocument;
  labels: number;
  problems: { row: number | null; kind: string; message: string }[];
}

function explained(describe: (error: unknown) => string): (cause: unknown) => never {
  return (cause) => {
    throw new Error(describe(cause), { cause });
  };
}

/** Restores a backup and opens its first project. Throws the app's own message. */
export async function firstProject(bench: Workbench, file: PickedFile): Promise<Project> {
  const backup = await readBackup(file, FLAT_OUT).catch(explained(restoreFailure));
  const [first] = backup.projects;
  if (!first) throw new Error("This backup holds no project.");
  await restoreBackup(bench, backup, FLAT_OUT);
  return (await openProject(bench, first.id)).store.getState().project;
}

/** What picking the file in Data fill does. */
export async function withListFile(project: Project, file: PickedFile): Promise<Project> {
  const context = {
    previous: project.fill.list,
    placeholders: designNeeds(project.design).placeholders,
    pace: FLAT_OUT,
  };
  const list = await readListFile(file, context).catch(explained(listFailure));
  return withFill(project, { mode: "list", list });
}

/** What Print setup does up to the hand-over to expo-print. Throws where the app would block. */
export async function printJob(bench: Workbench, project: Project): Promise<PrintJob> {
  const { layouts } = bench.library.store.getState();
  const layout = findLayout(layouts, project.layoutId);
  if (!layout) throw new Error(`There is no layout ${project.layoutId}.`);
  const sheets = sheetsOf(project, layout);
  const { labels, problems, blocker } = await checkNow(bench, project, sheets, FLAT_OUT);
  if (blocker)
    throw new Error(blockerMessage(blocker, { unit: layout.unit, mode: project.fill.mode }));
  return {
    document: await documentOf(bench, labelPages(bench, project, { labels, sheets }), FLAT_OUT),
    labels: labels.length,
    problems: problems.map(({ row, finding }) => ({
      row,
      kind: finding.kind,
      message: findingMessage(finding, layout.unit),
    })),
  };
}
