import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Correction } from "@/calibration/correction";
import { Inline } from "@/components/ui/flow";
import { Text } from "@/components/ui/text";
import { lengthText } from "@/i18n/layout-words";

const SIGNS = ["−", "", "+"];

function signed(mm: number): string {
  return `${SIGNS[Math.sign(mm) + 1]}${lengthText(Math.abs(mm), "mm")}`;
}

export function CorrectionFigures({ correction }: { correction: Correction }) {
  const { t } = useTranslation();
  const figures = [
    ["scaleX", correction.scaleX.toFixed(4)],
    ["scaleY", correction.scaleY.toFixed(4)],
    ["offsetXmm", signed(correction.offsetXmm)],
    ["offsetYmm", signed(correction.offsetYmm)],
  ] as const;
  return (
    <Inline gap="md">
      {figures.map(([name, value]) => (
        <View key={name} accessible style={styles.figure}>
          <Text size="caption" tone="muted">
            {t(`printers.figures.${name}`)}
          </Text>
          <Text>{value}</Text>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: "40%" } });
