import Printer from "lucide-react-native/icons/printer";
import Table from "lucide-react-native/icons/table";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Inline } from "@/components/ui/flow";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Footer } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { Card } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { ComposedElement } from "@/design/compose";
import { MAX_ELEMENTS } from "@/design/schema";
import { elementName } from "@/i18n/element-words";
import { useGoTo } from "@/screens/project/use-project";
import { GLYPHS } from "./glyphs";
import { Toolbar, type ToolbarProps } from "./toolbar";

interface OverviewProps extends ToolbarProps {
  composed: ComposedElement[];
  onSelect(id: string): void;
}

/** The pane with nothing selected. Its list reaches every element without touching the canvas. */
export function Overview({ composed, onSelect, ...tools }: OverviewProps) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const hint =
    composed.length === 0 ? t("editor.emptyHint") : t("editor.fullHint", { max: MAX_ELEMENTS });
  return (
    <>
      <Toolbar {...tools} />
      <Scroll gap="md">
        {[0, MAX_ELEMENTS].includes(composed.length) && (
          <Text size="small" tone="muted" centered>
            {hint}
          </Text>
        )}
        {composed.length > 0 && (
          <Card>
            {composed.map(({ element, flaws: [flaw] }) => (
              <Row
                key={element.id}
                title={elementName(element)}
                before={<Icon glyph={GLYPHS[element.kind]} tone="muted" />}
                opens
                onPress={() => onSelect(element.id)}
              >
                {flaw && (
                  <Inline>
                    <Badge status="warning" label={t(`editor.chips.${flaw.kind}`)} />
                  </Inline>
                )}
              </Row>
            ))}
          </Card>
        )}
      </Scroll>
      <Footer>
        <Inline align="stretch">
          <Button grow icon={Table} label={t("fill.title")} onPress={() => goTo("fill")} />
          <Button
            grow
            look="accent"
            icon={Printer}
            label={t("printing.title")}
            onPress={() => goTo("print")}
          />
        </Inline>
      </Footer>
    </>
  );
}
