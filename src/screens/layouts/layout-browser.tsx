import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { Thumbnail } from "@/components/drawing/thumbnail";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Row } from "@/components/ui/row";
import { Band, Footer } from "@/components/ui/screen";
import { LongList } from "@/components/ui/scroll";
import { SearchField } from "@/components/ui/search-field";
import { CardSlice, SectionTitle } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { layoutDetail, layoutName } from "@/i18n/layout-words";
import type { LayoutMatch } from "@/layouts/layout-search";
import { layoutSections, type Pinned } from "@/layouts/layout-sections";
import type { Layout } from "@/layouts/schema";
import { blankSheet } from "@/layouts/sheet-marks";
import { STOCK } from "@/layouts/stock";

const PICTURE_SIDE = 52;
const CATALOGUE_SIZE = STOCK.filter(({ codes }) => codes.length > 0).length;

interface LayoutBrowserProps {
  /** Shown first, under its own title. */
  pinned?: Pinned;
  onChoose(layout: Layout): void;
  /** With this the list manages layouts, and making one is its main action. */
  onMenu?: (layout: Layout) => void;
}

/** Every place that lists layouts: the built-in ones, the user's own, and the catalogue by search. */
export function LayoutBrowser({ pinned, onChoose, onMenu }: LayoutBrowserProps) {
  const { t } = useTranslation();
  const { paper } = useWorkbench().services.region;
  const custom = useLibrary((state) => state.layouts);
  const projects = useLibrary((state) => state.projects);
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed).trim();
  // A layout made from here would otherwise land out of sight, under the built-in ones.
  const [before] = useState(custom);
  const newId = [...custom.keys()].filter((id) => !before.has(id)).at(-1);
  const onTop: Pinned | undefined = newId === undefined ? pinned : { as: "new", id: newId };
  const usedIds = new Set([...projects.values()].map(({ layoutId }) => layoutId));
  const rows = layoutSections({
    query,
    custom: [...custom.values()],
    usedIds,
    paper,
    pinned: onTop,
  }).flatMap(({ title, matches }) =>
    matches.map((match, index) => ({
      match,
      title,
      isFirst: index === 0,
      isLast: index === matches.length - 1,
    })),
  );
  const hint = (
    <Band>
      <Text size="caption" tone="muted">
        {t("layouts.catalogueHint", { sizes: CATALOGUE_SIZE })}
      </Text>
    </Band>
  );

  return (
    <>
      <Band>
        <SearchField label={t("layouts.search")} value={typed} onChange={setTyped} />
      </Band>
      {rows.length === 0 ? (
        <EmptyState title={t("layouts.noMatch", { query })} body={t("layouts.noMatchHint")} />
      ) : (
        <LongList
          key={newId}
          data={rows}
          keyExtractor={({ match }) => match.layout.id}
          ListFooterComponent={query === "" ? hint : null}
          renderItem={({ item: { match, title, ...place } }) => (
            <>
              {place.isFirst && (
                <Band>
                  <SectionTitle title={t(`layouts.sections.${title}`)} />
                </Band>
              )}
              <CardSlice {...place}>
                <LayoutRow
                  match={match}
                  onPress={() => onChoose(match.layout)}
                  onMenu={onMenu && (() => onMenu(match.layout))}
                />
              </CardSlice>
            </>
          )}
        />
      )}
      <Footer>
        <Button
          look={onMenu ? "accent" : "plain"}
          icon={Plus}
          label={t("layouts.create")}
          onPress={() => router.navigate("/layout/new")}
        />
      </Footer>
    </>
  );
}

interface LayoutRowProps {
  match: LayoutMatch;
  onPress(): void;
  onMenu?: () => void;
}

export function LayoutRow({ match: { layout, code }, ...actions }: LayoutRowProps) {
  const picture = (
    <Thumbnail
      of={layout}
      draw={() => blankSheet(layout, PICTURE_SIDE)}
      width={PICTURE_SIDE}
      height={PICTURE_SIDE}
    />
  );
  return (
    <Row
      {...actions}
      title={layoutName(layout, code)}
      detail={layoutDetail(layout, code)}
      before={picture}
      opens={!actions.onMenu}
    />
  );
}
