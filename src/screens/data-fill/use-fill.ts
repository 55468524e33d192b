import type { Pace } from "@/base/pace";
import { designNeeds } from "@/design/needs";
import { chooseListToKeep } from "@/fill/list-edits";
import type { ReadContext } from "@/fill/read-list";
import type { Fill, List } from "@/fill/schema";
import { withFill, withListEdit } from "@/projects/project-fill";
import { useOpenProject } from "@/screens/project/use-project";

interface FillEditor {
  setFill(change: Partial<Fill>): void;
  editList(change: (list: List) => List): void;
  /** Replaces the list with what `read` gives. A refusal, a cancel or null leaves it as it was. */
  loadList(read: (context: ReadContext) => Promise<List | null>, pace: Pace): Promise<void>;
  /** Exchanges the current list with the one that it replaced. */
  restoreReplacedList(): void;
}

export function useFillEditor(): FillEditor {
  const { edit, store } = useOpenProject();
  const setFill = (change: Partial<Fill>) => edit((project) => withFill(project, change));

  function replaceList(list: List) {
    const { project, replacedList } = store.getState();
    store.setState({ replacedList: chooseListToKeep(project.fill.list, list, replacedList) });
    setFill({ mode: "list", list });
  }

  function restoreReplacedList() {
    const { project, replacedList } = store.getState();
    store.setState({ replacedList: project.fill.list });
    setFill({ list: replacedList });
  }

  return {
    setFill,
    restoreReplacedList,
    editList: (change) => edit((project) => withListEdit(project, change)),
    async loadList(read, pace) {
      const { design, fill } = store.getState().project;
      const list = await read({
        previous: fill.list,
        placeholders: designNeeds(design).placeholders,
        pace,
      });
      await pace.rest(1);
      if (list) replaceList(list);
    },
  };
}
