import Pencil from "lucide-react-native/icons/pencil";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Pace } from "@/base/pace";
import { useComputed } from "@/components/hooks/use-computed";
import { Button, IconButton } from "@/components/ui/button";
import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Fill, Inline } from "@/components/ui/flow";
import { Icon } from "@/components/ui/icon";
import { LiveText } from "@/components/ui/live-text";
import { Row } from "@/components/ui/row";
import { Band, Screen } from "@/components/ui/screen";
import { LongList } from "@/components/ui/scroll";
import { SearchField } from "@/components/ui/search-field";
import { Touchable } from "@/components/ui/touchable";
import { lineSummary } from "@/fill/entries";
import { cellsOf } from "@/fill/list-edits";
import { isChosen, searchRows, withChoice, withOnly } from "@/fill/row-choice";
import type { List } from "@/fill/schema";
import { excerpt } from "@/i18n/problem-messages";
import { useProject } from "@/screens/project/use-project";
import { NotFoundScreen } from "@/screens/shell/not-found-screen";
import { space } from "@/styles/theme";
import { RowSheet } from "./row-sheet";
import { useFillEditor } from "./use-fill";

export function RowsScreen() {
  const list = useProject(({ fill }) => fill.list);
  return list ? <RowChooser list={list} /> : <NotFoundScreen />;
}

function RowChooser({ list }: { list: List }) {
  const { t } = useTranslation();
  const { editList } = useFillEditor();
  const { rows, headerRow, lastRow } = list;
  const [query, setQuery] = useState("");
  const [edited, setEdited] = useState<number | null>(null);
  const search = useCallback(
    (pace: Pace) => searchRows({ rows, headerRow, lastRow }, query, pace),
    [rows, headerRow, lastRow, query],
  );
  const { current, latest: found } = useComputed(search);
  const counts = {
    chosen: found?.filter((row) => isChosen(list, row)).length ?? 0,
    total: found?.length ?? 0,
  };
  const choose = (chosen: boolean) =>
    current && editList((old) => withChoice(old, current, chosen));

  return (
    <Screen title={t("fill.list.chooseRows")}>
      <Band>
        <SearchField label={t("fill.rows.search")} value={query} onChange={setQuery} />
        <Inline gap="xs">
          <Fill>
            <LiveText size="small" tone="muted">
              {t("fill.rows.chosen", counts)}
            </LiveText>
          </Fill>
          {query.trim() !== "" && (
            <Button
              look="bare"
              label={t("fill.rows.only")}
              disabled={!current?.length}
              onPress={() => current && editList((old) => withOnly(old, current))}
            />
          )}
          <Button
            look="bare"
            label={t("fill.rows.all")}
            disabled={!current}
            onPress={() => choose(true)}
          />
          <Button
            look="bare"
            label={t("fill.rows.none")}
            disabled={!current}
            onPress={() => choose(false)}
          />
        </Inline>
      </Band>
      {!found && <Loading />}
      {found?.length === 0 ? (
        <EmptyState title={t("fill.rows.noMatch", { query })} />
      ) : (
        <LongList
          data={found}
          keyExtractor={String}
          renderItem={({ item }) => <RowChoice list={list} row={item} onEdit={setEdited} />}
        />
      )}
      {edited !== null && <RowSheet row={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}

function RowChoice({ list, row, onEdit }: { list: List; row: number; onEdit(row: number): void }) {
  const { t } = useTranslation();
  const { editList } = useFillEditor();
  const chosen = isChosen(list, row);
  return (
    <View style={styles.line}>
      <Fill>
        <Touchable
          role="checkbox"
          aria-checked={chosen}
          onPress={() => editList((old) => withChoice(old, [row], !chosen))}
        >
          <Row
            title={excerpt(lineSummary(cellsOf(list, row) ?? []))}
            detail={t("fill.list.row", { row })}
            before={
              <Icon
                glyph={chosen ? SquareCheck : Square}
                tone={chosen ? "accent" : "muted"}
                size={24}
              />
            }
          />
        </Touchable>
      </Fill>
      <IconButton label={t("fill.rows.edit", { row })} icon={Pencil} onPress={() => onEdit(row)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
});
