import BottomSheet, { type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { BackHandler, Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { radius, space } from "@/styles/theme";

const WHOLE_PANE = ["100%"];
const QUICK = { duration: 120 };

interface PaneSheetProps {
  title: string;
  /** Beside the title. One of them should close the sheet, for those who cannot swipe it down. */
  actions: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that fills the Editor's pane and leaves the label in reach. */
export function PaneSheet({ title, actions, onClose, children }: PaneSheetProps) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return undefined;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        onClose();
        return true;
      });
      return () => listener.remove();
    }, [onClose]),
  );

  return (
    <View style={styles.ground}>
      <BottomSheet
        snapPoints={WHOLE_PANE}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose
        animationConfigs={QUICK}
        onClose={onClose}
        // As one accessible element, the sheet would hide its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <View style={styles.head}>
          <Text
            role="heading"
            aria-level={2}
            size="title"
            strong
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
        {children}
      </BottomSheet>
    </View>
  );
}

function Background({ pointerEvents }: BottomSheetBackgroundProps) {
  return <View pointerEvents={pointerEvents} style={styles.background} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.stage },
  background: {
    position: "absolute",
    width: "100%",
    height: "100%",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: { alignItems: "center", paddingTop: space.sm },
  grip: { width: 36, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
}));
