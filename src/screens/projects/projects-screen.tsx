import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Fill } from "@/components/ui/flow";
import { Notice } from "@/components/ui/notice";
import { Band, Footer } from "@/components/ui/screen";
import { LongList } from "@/components/ui/scroll";
import { SearchField } from "@/components/ui/search-field";
import { listProjects } from "@/projects/project-list";
import { AdBanner } from "./ad-banner";
import { ProjectRow } from "./project-row";

export function ProjectsScreen() {
  const { t } = useTranslation();
  const count = useWorkbench().library.unreadable.length;
  const isEmpty = useLibrary(({ projects }) =>
    [...projects.values()].every(({ deletedAt }) => deletedAt !== null),
  );
  const create = (
    <Button
      look="accent"
      icon={Plus}
      label={t("projects.create")}
      onPress={() => router.navigate("/new")}
    />
  );
  return (
    <Fill>
      {count > 0 && (
        <Band>
          <Notice
            status="warning"
            title={t("projects.unreadable.title", { count })}
            body={t("projects.unreadable.body")}
          />
        </Band>
      )}
      {isEmpty ? (
        <EmptyState title={t("projects.empty")} body={t("projects.emptyHint")}>
          {create}
          <Button label={t("projects.restore")} onPress={() => router.navigate("/backup")} />
        </EmptyState>
      ) : (
        <>
          <ProjectList />
          <Footer>{create}</Footer>
        </>
      )}
      <AdBanner />
    </Fill>
  );
}

function ProjectList() {
  const { t } = useTranslation();
  const projects = useDeferredValue(useLibrary((state) => state.projects));
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const found = listProjects(projects.values(), query);
  return (
    <>
      <Band>
        <SearchField label={t("projects.search")} value={typed} onChange={setTyped} />
      </Band>
      {found.length === 0 ? (
        <EmptyState title={t("projects.noMatch", { query })} />
      ) : (
        <LongList
          data={found}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ProjectRow project={item} />}
        />
      )}
    </>
  );
}
