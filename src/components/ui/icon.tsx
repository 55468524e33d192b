import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import type { Tone } from "@/styles/theme";
import { useColors } from "@/styles/use-colors";

interface IconProps {
  glyph: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ glyph: Glyph, tone = "text", size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} strokeWidth={1.75} />
    </View>
  );
}
