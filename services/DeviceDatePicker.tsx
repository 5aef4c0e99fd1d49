import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform } from "react-native";

import { STANDARD_PALETTE } from "@/lib/designTokens";
import type { DatePickerProps } from "@/lib/deviceTypes";

/** Uses the imperative API, because the Android component reopens its dialog whenever a callback changes. */
function AndroidDatePicker({ value, maximumDate, onSelect, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      maximumDate,
      onValueChange: (_event, date) => {
        onSelect(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({ value, maximumDate, onSelect }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={STANDARD_PALETTE.primary}
      style={{ alignSelf: "center" }}
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}

export default function DeviceDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === "android" ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}
