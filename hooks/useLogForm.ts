import { useState } from "react";

import type { EditorSource } from "@/hooks/useDrafts";
import { useCalendar } from "@/hooks/useStores";
import {
  createBlankFormValues,
  hasFormChanges,
  toFormValues,
  validateLogForm,
  type LogFormErrors,
  type LogFormValues,
} from "@/lib/logForm";
import type { StackParamList } from "@/lib/routeTypes";

export type LogForm = {
  values: LogFormValues;
  /** Empty until the first call to `validateForm`, and current from then on. */
  errors: LogFormErrors;
  hasChanges: boolean;
  updateValues(changes: Partial<LogFormValues>): void;
  addPhoto(fileName: string): void;
  removePhoto(fileName: string): void;
  validateForm(): LogFormErrors;
};

export function useLogForm(
  { storedEntry, draftValues }: EditorSource,
  { initialSpeciesId, selectedSpeciesId }: StackParamList["LogEntryEditor"],
): LogForm {
  const today = useCalendar((state) => state.today);
  const [originalValues] = useState(() =>
    storedEntry ? toFormValues(storedEntry) : createBlankFormValues(today, initialSpeciesId),
  );
  const [editedValues, setEditedValues] = useState(draftValues ?? originalValues);
  const [validatedAt, setValidatedAt] = useState<Date | null>(null);
  const values = { ...editedValues, speciesId: selectedSpeciesId ?? editedValues.speciesId };

  function updateValues(changes: Partial<LogFormValues>): void {
    setEditedValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function addPhoto(fileName: string): void {
    setEditedValues((currentValues) => ({
      ...currentValues,
      photoFileNames: [...currentValues.photoFileNames, fileName],
    }));
  }

  function removePhoto(fileName: string): void {
    updateValues({ photoFileNames: values.photoFileNames.filter((name) => name !== fileName) });
  }

  function validateForm(): LogFormErrors {
    const now = new Date();
    setValidatedAt(now);
    return validateLogForm(values, now, storedEntry?.foundOn);
  }

  return {
    values,
    errors: validatedAt ? validateLogForm(values, validatedAt, storedEntry?.foundOn) : {},
    hasChanges: hasFormChanges(values, originalValues),
    updateValues,
    addPhoto,
    removePhoto,
    validateForm,
  };
}
