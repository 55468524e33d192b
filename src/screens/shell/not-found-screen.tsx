import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <EmptyState title={t("common.notFound")}>
        <Button label={t("common.toProjects")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
