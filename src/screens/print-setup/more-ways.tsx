import Image from "lucide-react-native/icons/image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Segmented } from "@/components/ui/choices";
import { Field } from "@/components/ui/field";
import { Inline } from "@/components/ui/flow";
import { Icon } from "@/components/ui/icon";
import { NumberField } from "@/components/ui/number-field";
import { Row } from "@/components/ui/row";
import { Card, CardBody, Section } from "@/components/ui/section";
import { pageCount, type PrintRange, type Run } from "@/printing/impose";
import { ShareImageSheet } from "./share-image-sheet";

interface MoreWaysProps {
  fullRun: Run;
  range: PrintRange | null;
  onRange(range: PrintRange | null): void;
}

export function MoreWays(props: MoreWaysProps) {
  const { t } = useTranslation();
  const { labels } = props.fullRun;
  const [isSharing, setSharing] = useState(false);
  return (
    <Section title={t("printing.sections.more")}>
      <Card>
        {(labels.length > 1 || props.range) && <RangeFields {...props} />}
        <Row
          opens
          title={t("printing.shareImage")}
          before={<Icon glyph={Image} tone="muted" />}
          onPress={() => setSharing(true)}
        />
      </Card>
      {isSharing && <ShareImageSheet labels={labels} onClose={() => setSharing(false)} />}
    </Section>
  );
}

function RangeFields({ fullRun, range, onRange }: MoreWaysProps) {
  const { t } = useTranslation();
  const last = { pages: pageCount(fullRun), labels: fullRun.labels.length };
  return (
    <CardBody>
      <Field
        label={t("printing.range.label")}
        hint={range ? t(`printing.range.hints.${range.of}`) : undefined}
      >
        <Segmented
          label={t("printing.range.label")}
          value={range?.of ?? "all"}
          options={(["all", "pages", "labels"] as const).map((value) => ({
            value,
            label: t(`printing.range.kinds.${value}`),
          }))}
          onChange={(of) => onRange(of === "all" ? null : { of, from: 1, to: last[of] })}
        />
      </Field>
      {range && (
        <Inline gap="md" align="stretch">
          {(["from", "to"] as const).map((end) => (
            <NumberField
              key={end}
              half
              label={t(`printing.range.${end}`)}
              value={range[end]}
              min={1}
              max={last[range.of]}
              onChange={(value) => onRange({ ...range, [end]: value })}
            />
          ))}
        </Inline>
      )}
    </CardBody>
  );
}
