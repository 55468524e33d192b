import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Pace } from "@/base/pace";
import { useComputed } from "@/components/hooks/use-computed";
import { Button, IconButton } from "@/components/ui/button";
import { LiveText } from "@/components/ui/live-text";
import { type Entries, type Entry, NO_VALUES, type Values } from "@/fill/entries";
import { type Survey, surveyEntries } from "@/fill/survey";
import { placeName } from "@/i18n/problem-messages";
import { useEntries, useNeeds, useProject } from "@/screens/project/use-project";

/** Which of the project's real labels the Editor shows. */
interface ShownLabel {
  values: Values;
  row: number | null;
  survey: Survey;
  place: number;
  show(place: number): void;
}

const UNSURVEYED: Survey = { indexes: [0], longest: 0 };

function useEntry(entries: Entries, index: number): Entry | null {
  return useMemo(() => entries.at(index), [entries, index]);
}

export function useShownLabel(): ShownLabel {
  // Deferred, because the fill changes while Data fill covers the Editor.
  const entries = useDeferredValue(useEntries());
  const needs = useNeeds();
  const work = useCallback((pace: Pace) => surveyEntries(entries, needs, pace), [entries, needs]);
  const survey = useComputed(work).latest ?? UNSURVEYED;
  const [wanted, show] = useState(0);
  const place = Math.min(wanted, survey.indexes.length - 1);
  const entry = useEntry(entries, survey.indexes[place] ?? 0);
  return { values: entry?.values ?? NO_VALUES, row: entry?.row ?? null, survey, place, show };
}

export function LabelStepper({ shown: { row, survey, place, show } }: { shown: ShownLabel }) {
  const { t } = useTranslation();
  const mode = useProject(({ fill }) => fill.mode);
  const last = survey.indexes.length - 1;
  if (last < 1) return null;
  return (
    <View style={styles.bar}>
      <IconButton
        label={t("editor.stepper.previous")}
        icon={ChevronLeft}
        disabled={place === 0}
        onPress={() => show(place - 1)}
      />
      <LiveText size="small">{placeName(row, mode)}</LiveText>
      <IconButton
        label={t("editor.stepper.next")}
        icon={ChevronRight}
        disabled={place === last}
        onPress={() => show(place + 1)}
      />
      <Button
        look="bare"
        label={t("editor.stepper.longest")}
        onPress={() => show(survey.longest)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
