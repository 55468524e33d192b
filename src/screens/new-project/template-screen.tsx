import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DesignThumbnail } from "@/components/drawing/design-thumbnail";
import { useSize } from "@/components/hooks/use-size";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Inline } from "@/components/ui/flow";
import { Screen } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Layout } from "@/layouts/schema";
import { findLayout } from "@/layouts/stock";
import { suggestedLayout, TEMPLATE_IDS, type TemplateId } from "@/projects/templates";
import { radius, space } from "@/styles/theme";
import { useStartProject } from "./use-start-project";

/** With a `layoutId` in its address, the layout is already chosen. */
export function TemplateScreen() {
  const { t } = useTranslation();
  const { layoutId = "" } = useLocalSearchParams<{ layoutId?: string }>();
  const chosen = useLibrary(({ layouts }) => findLayout(layouts, layoutId));
  return (
    <Screen title={t("templates.title")}>
      <Scroll>
        <Inline gap="md" align="stretch">
          <TemplateTile chosen={chosen} />
          {TEMPLATE_IDS.map((template) => (
            <TemplateTile key={template} template={template} chosen={chosen} />
          ))}
        </Inline>
      </Scroll>
    </Screen>
  );
}

function TemplateTile({ template, chosen }: { template?: TemplateId; chosen: Layout | undefined }) {
  const { t } = useTranslation();
  const { region } = useWorkbench().services;
  const { designOf, start } = useStartProject();
  const layout = chosen ?? suggestedLayout(template ?? "returnAddress", region);
  const [pictured] = useState(() => ({ design: designOf(template, layout) }));
  const [size, onLayout] = useSize();

  function choose() {
    if (chosen) start(template, chosen);
    else router.navigate({ pathname: "/new/layout", params: { template } });
  }

  return (
    <Touchable onPress={choose} style={styles.tile}>
      <View onLayout={onLayout} style={styles.stage}>
        {size && (
          <DesignThumbnail
            of={pictured}
            cut={layout}
            width={size.width - space.xl}
            height={size.height - space.lg}
          />
        )}
      </View>
      <Text size="small" centered>
        {template ? t(`templates.${template}.name`) : t("templates.blank")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors }, rt) => ({
  tile: { flexGrow: 1, flexBasis: rt.screen.width < 600 ? "40%" : "18%", gap: space.xs },
  stage: {
    aspectRatio: 1.55,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.medium,
    backgroundColor: colors.control,
  },
}));
