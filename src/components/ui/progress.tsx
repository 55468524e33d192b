import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import type { Task } from "@/components/hooks/use-task";
import { radius, space } from "@/styles/theme";
import { Button } from "./button";
import { Inline } from "./flow";
import { Notice } from "./notice";
import { Text } from "./text";

interface ProgressProps {
  label: string;
  /** From 0 to 1. A shared value, so that reporting it renders nothing. */
  progress: SharedValue<number>;
  onCancel(): void;
}

export function Progress({ label, progress, onCancel }: ProgressProps) {
  const { t } = useTranslation();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${Math.max(progress.get(), 0.03) * 100 - 100}%` }],
  }));
  return (
    <Inline gap="md">
      <View style={styles.meter}>
        <Text size="small" tone="muted">
          {label}
        </Text>
        <View role="progressbar" aria-label={label} style={styles.track}>
          <Animated.View style={slide}>
            <View style={styles.bar} />
          </Animated.View>
        </View>
      </View>
      <Button look="bare" label={t("common.cancel")} onPress={onCancel} />
    </Inline>
  );
}

/** A task's progress while it runs, and its error until it is run again. */
export function TaskStatus({ task }: { task: Task }) {
  const { state } = task;
  if (state.status === "failed") return <Notice status="danger" body={state.message} />;
  return (
    state.status === "running" && (
      <Progress label={state.label} progress={task.progress} onCancel={task.cancel} />
    )
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  meter: { flex: 1, gap: space.xs },
  track: { borderRadius: radius.round, backgroundColor: colors.control, overflow: "hidden" },
  bar: { height: space.xs, backgroundColor: colors.accent },
}));
