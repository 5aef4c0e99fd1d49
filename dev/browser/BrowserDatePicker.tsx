import type { ReactNode } from "react";

import { parseLocalDate, toLocalDate } from "@/lib/dates";
import { FONT_FAMILIES } from "@/lib/designTokens";
import type { DatePickerProps } from "@/lib/deviceTypes";

export default function BrowserDatePicker({ value, maximumDate, onSelect }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Date found"
      defaultValue={toLocalDate(value)}
      max={toLocalDate(maximumDate)}
      onChange={({ target }) => target.value && onSelect(parseLocalDate(target.value))}
      style={{ margin: 16, marginTop: 0, padding: 8, fontSize: 16, fontFamily: FONT_FAMILIES.regular }}
    />
  );
}
