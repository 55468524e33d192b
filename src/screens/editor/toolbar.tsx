import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Symbology } from "@/barcodes/symbology";
import { useTask } from "@/components/hooks/use-task";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { type MenuItem, MenuSheet } from "@/components/ui/dialogs";
import { Icon } from "@/components/ui/icon";
import { TaskStatus } from "@/components/ui/progress";
import { Band } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { isFull } from "@/design/edits";
import type { ElementRequest } from "@/design/new-elements";
import { photoFailure } from "@/i18n/failure-messages";
import type { PhotoSource } from "@/platform/services";
import { useOpenProject, useProject } from "@/screens/project/use-project";
import { pickPhoto } from "@/stores/photo-actions";
import { space } from "@/styles/theme";
import { GLYPHS } from "./glyphs";

const TOOLS = ["text", "barcode", "icon", "shape", "photo", "date"] as const;
const MOST_WANTED_FIRST: Symbology[] = ["QR", "CODE128", "EAN13", "UPCA", "EAN8", "UPCE", "CODE39"];

export interface ToolbarProps {
  onAdd(request: ElementRequest): void;
  onPickIcon(): void;
}

export function Toolbar({ onAdd, onPickIcon }: ToolbarProps) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const open = useOpenProject();
  const disabled = useProject(({ design }) => isFull(design));
  const task = useTask(photoFailure);
  const [menu, setMenu] = useState<"barcode" | "shape" | "photo" | null>(null);

  function addPhoto(source: PhotoSource) {
    task.run(t("editor.photo.adding"), async (pace) => {
      const request = await pickPhoto(bench, open, source);
      await pace.rest(1);
      if (request) onAdd(request);
    });
  }

  const menus: Record<NonNullable<typeof menu>, MenuItem[]> = {
    barcode: MOST_WANTED_FIRST.map((symbology) => ({
      label: t(`barcodes.names.${symbology}`),
      detail: t(`editor.barcode.uses.${symbology}`),
      icon: symbology === "QR" ? QrCode : GLYPHS.barcode,
      onPress: () => onAdd({ kind: "barcode", symbology }),
    })),
    shape: (["rect", "ellipse", "line"] as const).map((kind) => ({
      label: t(`editor.kinds.${kind}`),
      icon: GLYPHS[kind],
      onPress: () => onAdd({ kind }),
    })),
    photo: [
      { label: t("editor.photo.library"), icon: Images, onPress: () => addPhoto("library") },
      { label: t("editor.photo.camera"), icon: Camera, onPress: () => addPhoto("camera") },
    ],
  };

  function press(tool: (typeof TOOLS)[number]) {
    if (tool === "text") onAdd({ kind: "text", text: t("editor.newText") });
    else if (tool === "date") onAdd({ kind: "date", format: bench.services.region.dateFormat });
    else if (tool === "icon") onPickIcon();
    else setMenu(tool);
  }

  return (
    <>
      <View role="toolbar" style={styles.bar}>
        {TOOLS.map((tool) => (
          <Touchable
            key={tool}
            aria-label={t(`editor.add.${tool}`)}
            disabled={disabled}
            onPress={() => press(tool)}
            style={styles.tool}
          >
            <Icon glyph={GLYPHS[tool]} size={22} />
            <Text size="caption" tone="muted" maxFontSizeMultiplier={1.5}>
              {t(`editor.tools.${tool}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {task.state.status !== "idle" && (
        <Band>
          <TaskStatus task={task} />
        </Band>
      )}
      {menu && (
        <MenuSheet
          title={t(`editor.add.${menu}`)}
          items={menus[menu]}
          onClose={() => setMenu(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tool: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingHorizontal: 2,
  },
}));
