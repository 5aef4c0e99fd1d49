import type { ReactNode } from "react";

import FieldFrame from "@/components/editor/FieldFrame";
import FormField from "@/components/editor/FormField";
import AppTextInput from "@/components/ui/AppTextInput";
import { useTheme } from "@/hooks/useTheme";
import { countCharacters } from "@/lib/logForm";
import { formatInteger } from "@/lib/textFormatting";

type TextFieldProps = {
  label: string;
  placeholder: string;
  value: string;
  /** Shown in the counter only. The input accepts more, so that pasted text is never cut. */
  characterLimit: number;
  isMultiline?: boolean;
  error?: string;
  onChange(value: string): void;
};

export default function TextField({
  label,
  placeholder,
  value,
  characterLimit,
  isMultiline = false,
  error,
  onChange,
}: TextFieldProps): ReactNode {
  const { tw } = useTheme();
  const counterText = `${formatInteger(countCharacters(value))} of ${formatInteger(characterLimit)}`;

  return (
    <FormField label={label} counterText={counterText} error={error}>
      <FieldFrame hasError={error !== undefined}>
        <AppTextInput
          aria-label={label}
          placeholder={placeholder}
          value={value}
          onChangeText={onChange}
          multiline={isMultiline}
          textAlignVertical={isMultiline ? "top" : "center"}
          style={[tw`rounded-2xl px-4 py-3`, isMultiline && tw`max-h-60 min-h-28`]}
        />
      </FieldFrame>
    </FormField>
  );
}
