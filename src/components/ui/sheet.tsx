import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { radius, SHEET_WIDTH, space } from "@/styles/theme";
import { IconButton } from "./button";
import { Text } from "./text";

const FILL = { flex: 1 };

/** Below this window height, the header and a field do not both fit above the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_HEADER = 480;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** A field can only take the focus from here on. */
  onShown?: () => void;
  /** Takes the sheet off the screen, and is called when iOS has finished doing so. */
  onceHidden?: (() => void) | null;
}

/** A task over the screen. It shows while it is mounted, holds the focus, and closes on Back. */
export function Sheet({ title, onClose, children, footer, onShown, onceHidden }: SheetProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const windowHeight = useWindowDimensions().height;
  const showsHeader = !isKeyboardVisible || windowHeight >= MIN_WINDOW_HEIGHT_FOR_HEADER;
  return (
    <Modal
      aria-label={title}
      visible={!onceHidden}
      onDismiss={onceHidden ?? undefined}
      onShow={onShown}
      onRequestClose={onClose}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={FILL}>
        <View pointerEvents="none" style={styles.above} />
        <View style={styles.sheet(isKeyboardVisible)} onAccessibilityEscape={onClose}>
          {showsHeader && (
            <View style={styles.header}>
              <Text role="heading" aria-level={2} size="title" strong numberOfLines={2}>
                {title}
              </Text>
              <IconButton label={t("common.close")} icon={X} onPress={onClose} />
            </View>
          )}
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create(({ colors }, rt) => ({
  backdrop: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.backdrop,
  },
  above: { flexGrow: 1, minHeight: rt.insets.top + space.lg },
  sheet: (isKeyboardVisible: boolean) => ({
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: SHEET_WIDTH,
    paddingBottom: (isKeyboardVisible ? 0 : rt.insets.bottom) + space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  }),
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.sm,
  },
  footer: {
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
