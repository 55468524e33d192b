import { createContext, use, useEffect, useEffectEvent, useMemo, useState } from "react";
import { AppState, type AppStateStatus } from "react-native";
import { useStore } from "zustand";
import type { Scene } from "@/design/compose-element";
import type { LibraryState } from "@/stores/library";
import { sceneOf, type Workbench } from "@/stores/workbench";

export const WorkbenchContext = createContext<Workbench | null>(null);

export function useWorkbench(): Workbench {
  const bench = use(WorkbenchContext);
  if (!bench) throw new Error("The app has not started");
  return bench;
}

export function useLibrary<Selected>(select: (state: LibraryState) => Selected): Selected {
  return useStore(useWorkbench().library.store, select);
}

export function useAppStateChange(onChange: (state: AppStateStatus) => void): void {
  const changed = useEffectEvent(onChange);
  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) => changed(state));
    return () => listener.remove();
  }, []);
}

/** The scene for previews. Its date moves on when the app is reopened on a later day. */
export function useScene(): Scene {
  const bench = useWorkbench();
  const photos = useLibrary((state) => state.photos);
  const [today, setToday] = useState(bench.services.now);
  useAppStateChange(() => {
    const now = bench.services.now();
    if (now.toDateString() !== today.toDateString()) setToday(now);
  });
  return useMemo(() => ({ ...sceneOf(bench, photos), today }), [bench, photos, today]);
}
