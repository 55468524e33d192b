import { createContext, type ReactNode, useRef } from "react";
import { FlatList, type FlatListProps, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CONTENT_WIDTH, space } from "@/styles/theme";

/** A field tells its scroll view when it has the keyboard, and with null when it lets go. */
export const FocusedField = createContext<(field: View | null) => void>(() => undefined);

interface ScrollProps {
  gap?: keyof typeof space;
  /** With no control inside, it takes the focus itself so that a keyboard can scroll it. */
  isOnlyText?: boolean;
  children: ReactNode;
}

/** A screen's or a sheet's content. The focused field stays in view when the keyboard shrinks it. */
export function Scroll({ gap = "xl", isOnlyText, children }: ScrollProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);

  function revealField() {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: top - space.sm, animated: false }),
    );
  }

  function noteFocus(field: View | null) {
    focused.current = field;
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={isOnlyText ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}
    >
      <View ref={content} collapsable={false} style={styles.content(gap)}>
        <FocusedField value={noteFocus}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
}

const LIST_CONTENT = {
  width: "100%",
  maxWidth: CONTENT_WIDTH,
  alignSelf: "center",
  flexGrow: 1,
  paddingBottom: space.lg,
} as const;

/** A page-wide list that only mounts the rows near the screen. */
export function LongList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={10}
      maxToRenderPerBatch={4}
      windowSize={5}
      // On Android, clipping a row detaches it and dismisses any Modal that it renders.
      removeClippedSubviews={false}
      contentContainerStyle={LIST_CONTENT}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: (gap: keyof typeof space) => ({
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
    padding: space.lg,
    gap: space[gap],
  }),
});
