import { type ErrorBoundaryProps, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  function leave() {
    router.replace("/");
    void retry();
  }

  return (
    <Screen home title={t("common.appName")}>
      <EmptyState title={t("common.crashed.title")} body={t("common.crashed.body")}>
        <Button look="accent" label={t("common.toProjects")} onPress={leave} />
      </EmptyState>
    </Screen>
  );
}
