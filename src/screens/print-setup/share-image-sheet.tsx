import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTask } from "@/components/hooks/use-task";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { NumberField } from "@/components/ui/number-field";
import { TaskStatus } from "@/components/ui/progress";
import { Scroll } from "@/components/ui/scroll";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { Label } from "@/design/compose";
import { labelBox } from "@/design/footprint";
import { outputFailure } from "@/i18n/failure-messages";
import { IMAGE_DPI, imagePixels } from "@/printing/label-image";
import { LabelPreview } from "@/screens/project/label-preview";
import { useProject } from "@/screens/project/use-project";
import { shareLabelImage } from "@/stores/output-actions";

export function ShareImageSheet({
  labels,
  onClose,
}: {
  labels: readonly Label[];
  onClose(): void;
}) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const { design, name } = useProject((project) => project);
  const task = useTask(outputFailure);
  const [number, setNumber] = useState(1);
  const label = labels[number - 1];
  const isOneOfMany = labels[0] !== labels.at(-1);
  if (!label) return null;

  const named = { design, name: isOneOfMany ? `${name} ${number}` : name };
  const share = () =>
    task.run(t("printing.image.making"), () => shareLabelImage(bench, named, label));
  const footer = (
    <Button
      grow
      look="accent"
      icon={Share}
      label={t("printing.image.share")}
      disabled={task.isRunning}
      onPress={share}
    />
  );
  return (
    <Sheet title={t("printing.shareImage")} onClose={onClose} footer={footer}>
      <Scroll gap="md">
        <LabelPreview label={label} />
        <Text size="caption" tone="muted" centered>
          {t("printing.image.size", { ...imagePixels(labelBox(design)), dpi: IMAGE_DPI })}
        </Text>
        {isOneOfMany && (
          <NumberField
            label={t("printing.image.which")}
            value={number}
            min={1}
            max={labels.length}
            onChange={setNumber}
          />
        )}
        <TaskStatus task={task} />
      </Scroll>
    </Sheet>
  );
}
