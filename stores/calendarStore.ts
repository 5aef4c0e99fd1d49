import { createStore, type StoreApi } from "zustand";

import { toLocalDate } from "@/lib/dates";

type CurrentDate = { today: string; currentMonth: number; currentYear: number };

export type CalendarState = CurrentDate & {
  /** The month that the user stepped to on In Season, or null to follow `currentMonth`. */
  selectedMonth: number | null;
  selectMonth(month: number): void;
  clearSelectedMonth(): void;
  refreshCurrentDate(): void;
};

function getCurrentDate(): CurrentDate {
  const now = new Date();
  return { today: toLocalDate(now), currentMonth: now.getMonth() + 1, currentYear: now.getFullYear() };
}

export function createCalendarStore(): StoreApi<CalendarState> {
  return createStore((set, get) => ({
    ...getCurrentDate(),
    selectedMonth: null,
    selectMonth: (month) => set({ selectedMonth: month === get().currentMonth ? null : month }),
    clearSelectedMonth: () => set({ selectedMonth: null }),
    refreshCurrentDate: () => set(getCurrentDate()),
  }));
}
