import { Stack, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppStateChange, useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { findLayout } from "@/layouts/stock";
import { NotFoundScreen } from "@/screens/shell/not-found-screen";
import { type OpenProject, openProject } from "@/stores/open-project";
import { changeProject } from "@/stores/project-actions";
import { ChangeLayoutScreen } from "./change-layout-screen";
import { OpenProjectContext, useOpenProject, useProject } from "./use-project";

/** Keeps a project open for as long as any of its screens is. */
export function ProjectStack() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [attempt, setAttempt] = useState(0);
  return <Opening key={`${attempt} ${id}`} id={id} onRetry={() => setAttempt(attempt + 1)} />;
}

function Opening({ id, onRetry }: { id: string; onRetry(): void }) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const stored = useLibrary(({ projects }) => projects.get(id));
  const [state, setState] = useState<OpenProject | "opening" | "failed">("opening");

  useEffect(() => {
    const opening = openProject(bench, id).catch(() => null);
    void opening.then((open) => setState(open ?? "failed"));
    return () => void opening.then((open) => open?.close());
  }, [bench, id]);

  if (typeof state === "object")
    return (
      <OpenProjectContext value={state}>
        <ProjectScreens />
      </OpenProjectContext>
    );
  if (!stored) return <NotFoundScreen />;
  if (state === "opening")
    return (
      <Screen title={stored.name}>
        <Loading />
      </Screen>
    );

  const dropList = () => {
    changeProject(bench, stored, { fill: { ...stored.fill, list: null } });
    onRetry();
  };
  return (
    <Screen title={stored.name}>
      <EmptyState title={t("projects.open.listFailed")} body={t("projects.open.listFailedBody")}>
        <Button look="accent" label={t("common.tryAgain")} onPress={onRetry} />
        <Button label={t("projects.open.withoutList")} onPress={dropList} />
      </EmptyState>
    </Screen>
  );
}

function ProjectScreens() {
  const { flush } = useOpenProject();
  const layoutId = useProject((project) => project.layoutId);
  const hasLayout = useLibrary(({ layouts }) => findLayout(layouts, layoutId) !== undefined);
  useAppStateChange(flush);
  // Leave freezeOnBlur off: Unistyles 3.3 keeps dangling pointers to views unmounted while frozen.
  return hasLayout ? (
    <Stack screenOptions={{ headerShown: false }} />
  ) : (
    <ChangeLayoutScreen isMissing />
  );
}
