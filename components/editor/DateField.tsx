import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import FieldFrame from "@/components/editor/FieldFrame";
import FormField from "@/components/editor/FormField";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useServices } from "@/hooks/useServices";
import { useCalendar } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import { formatLongDate, getEndOfDay, parseLocalDate, toLocalDate } from "@/lib/dates";

type DateFieldProps = { foundOn: string; error?: string; onChange(foundOn: string): void };

export default function DateField({ foundOn, error, onChange }: DateFieldProps): ReactNode {
  const { tw } = useTheme();
  const { DatePicker } = useServices();
  const today = useCalendar((state) => state.today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = foundOn === today ? `Today, ${formatLongDate(foundOn)}` : formatLongDate(foundOn);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <FormField label="Date" error={error}>
      <FieldFrame hasError={error !== undefined}>
        <Touchable
          aria-label={`Date: ${dateText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={tw`flex-row items-center gap-2.5 py-2 pl-4 pr-3`}
        >
          <Icon name="calendar-outline" />
          <AppText style={tw`flex-1`}>{dateText}</AppText>
          <Icon name={isPickerOpen ? "chevron-up" : "chevron-down"} color="outline" />
        </Touchable>
        {isPickerOpen && (
          <DatePicker
            value={parseLocalDate(foundOn)}
            maximumDate={getEndOfDay(today)}
            onSelect={(date) => onChange(toLocalDate(date))}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </FieldFrame>
    </FormField>
  );
}
