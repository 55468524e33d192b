import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import { IconButton } from "./button";
import { Input } from "./field";
import { Icon } from "./icon";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={
        <View style={styles.glass}>
          <Icon glyph={Search} tone="muted" />
        </View>
      }
      after={
        value !== "" && (
          <IconButton label={t("common.clearSearch")} icon={X} onPress={() => onChange("")} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ glass: { paddingLeft: space.md } });
