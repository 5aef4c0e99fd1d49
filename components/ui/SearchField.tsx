import type { ReactNode } from "react";
import { View } from "react-native";

import AppTextInput from "@/components/ui/AppTextInput";
import ClearButton from "@/components/ui/ClearButton";
import Icon from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";

type SearchFieldProps = { label: string; query: string; onChangeQuery(query: string): void };

export default function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2 rounded-full border border-outline bg-surface pl-4`}>
      <Icon name="search" color="foreground-secondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? "Search" : label}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={tw`min-w-0 flex-1`}
      />
      {query !== "" && <ClearButton label="Clear search" onPress={() => onChangeQuery("")} />}
    </View>
  );
}
