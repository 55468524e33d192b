import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/choices";
import { Inline } from "@/components/ui/flow";
import { Notice } from "@/components/ui/notice";
import { Scroll } from "@/components/ui/scroll";
import { Select } from "@/components/ui/select";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { List } from "@/fill/schema";
import { excerpt } from "@/i18n/problem-messages";
import { MAX_ADDED_COLUMNS, withColumns } from "@/projects/project-fill";
import { useLayout, useOpenProject, useProject } from "@/screens/project/use-project";

const FIRST_CHOICE = 5;

export function AddColumnsOffer({ list }: { list: List }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Notice
        status="accent"
        title={t("fill.place.title")}
        body={t("fill.place.body")}
        action={{ label: t("fill.place.action"), onPress: () => setOpen(true) }}
      />
      {isOpen && <AddColumnsSheet list={list} onClose={() => setOpen(false)} />}
    </>
  );
}

function AddColumnsSheet({
  list: { headers, qtyColumn },
  onClose,
}: {
  list: List;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { newId } = useWorkbench().services;
  const { edit } = useOpenProject();
  const { shape } = useLayout();
  const elements = useProject(({ design }) => design.elements);
  // On a template, the largest text is the sample that the list should replace.
  const texts = elements
    .filter((element) => element.kind === "text")
    .sort((a, b) => b.sizePt - a.sizePt);
  const room = texts[0]?.text.includes("\n") === false ? 1 : FIRST_CHOICE;
  const [textId, setTextId] = useState(texts[0]?.id ?? null);
  const [chosen, setChosen] = useState(headers.filter((name) => name !== qtyColumn).slice(0, room));

  function toggle(name: string) {
    setChosen(
      chosen.includes(name)
        ? chosen.filter((other) => other !== name)
        : [...chosen, name].slice(0, MAX_ADDED_COLUMNS),
    );
  }

  function add() {
    onClose();
    edit((project) => withColumns(project, chosen, { id: textId ?? newId(), shape }));
  }

  const places = texts.map(({ id, text }) => ({
    value: id,
    label: t("fill.place.inPlaceOf", { text: excerpt(text) }),
  }));
  return (
    <Sheet
      title={t("fill.place.action")}
      onClose={onClose}
      footer={
        <Button
          grow
          look="accent"
          label={t("fill.place.confirm")}
          disabled={chosen.length === 0}
          onPress={add}
        />
      }
    >
      <Scroll gap="lg">
        <Text size="small" tone="muted">
          {t("fill.place.hint")}
        </Text>
        <Inline>
          {headers.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              checked={chosen.includes(name)}
              onPress={() => toggle(name)}
            />
          ))}
        </Inline>
        {places.length > 0 && (
          <Select
            label={t("fill.place.where")}
            value={textId}
            options={[...places, { value: null, label: t("fill.place.asNew") }]}
            onChange={setTextId}
          />
        )}
      </Scroll>
    </Sheet>
  );
}
