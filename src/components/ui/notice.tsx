import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { radius, space } from "@/styles/theme";
import { useAnnouncement } from "./announce";
import type { Status } from "./badge";
import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

const GLYPHS = { accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  status: Status;
  title?: string;
  body?: string;
  action?: { label: string; onPress(): void };
}

export function Notice({ status, title, body, action }: NoticeProps) {
  useAnnouncement(status === "accent" ? undefined : [title, body].filter(Boolean).join(". "));
  return (
    <View style={styles.notice(status)}>
      <Icon glyph={GLYPHS[status]} tone={status} />
      <View style={styles.content}>
        <View
          role={status === "warning" || status === "danger" ? "alert" : "status"}
          style={styles.words}
        >
          {title ? (
            <Text size="small" strong>
              {title}
            </Text>
          ) : null}
          {body ? <Text size="small">{body}</Text> : null}
        </View>
        {action && <Button look="outline" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  notice: (status: Status) => ({
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    borderRadius: radius.large,
    backgroundColor: colors[`${status}Wash`],
  }),
  content: { flex: 1, gap: space.sm, alignItems: "flex-start" },
  words: { alignSelf: "stretch", gap: 2 },
}));
