import { useRef, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import DateField from "@/components/editor/DateField";
import EditorHeader from "@/components/editor/EditorHeader";
import LocationField from "@/components/editor/LocationField";
import PhotoField from "@/components/editor/PhotoField";
import PositionField from "@/components/editor/PositionField";
import SpeciesField from "@/components/editor/SpeciesField";
import TextField from "@/components/editor/TextField";
import FullLogNotice from "@/components/log/FullLogNotice";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import type { EditorSource } from "@/hooks/useDrafts";
import { useEditorActions } from "@/hooks/useEditorActions";
import { useLogForm } from "@/hooks/useLogForm";
import { useIsPremium } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import { MAX_NOTES_LENGTH } from "@/lib/logLimits";
import { SAVE_ERROR_MESSAGE } from "@/lib/messages";
import type { StackParamList } from "@/lib/routeTypes";

/** The space kept under the caret while the keyboard is open, and under the last field. */
const BOTTOM_CLEARANCE = 32;

const RESUMED_EDIT_MESSAGE = "These are changes you hadn’t saved. Cancel to keep the saved find instead.";

type LogEntryFormProps = { entryId: string; source: EditorSource; routeParams: StackParamList["LogEntryEditor"] };

export default function LogEntryForm({ entryId, source, routeParams }: LogEntryFormProps): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isPremium = useIsPremium();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const notesOffsetRef = useRef(0);
  const form = useLogForm(source, routeParams);
  const { photoRequest, saveStatus, isExiting, saveEntry, deleteEntry } = useEditorActions(entryId, source, form);
  const { values, errors, updateValues, removePhoto } = form;
  const { storedEntry, draftValues } = source;

  function submitForm(): void {
    Keyboard.dismiss();
    const invalidFields = Object.keys(form.validateForm());
    if (invalidFields.length === 0) return saveEntry();

    // Every other validated field is at the top of the form.
    const isOnlyNotesInvalid = invalidFields.every((field) => field === "notes");
    scrollRef.current?.scrollTo({ y: isOnlyNotesInvalid ? notesOffsetRef.current : 0 });
  }

  return (
    <View style={tw`flex-1`}>
      <EditorHeader
        title={storedEntry ? "Edit find" : "Log a find"}
        saveButton={
          <Button
            label="Save"
            variant="compact"
            isDisabled={photoRequest.pendingSource !== null}
            onPress={submitForm}
          />
        }
      />
      {saveStatus === "error" && (
        <View style={tw`px-4 pb-2`}>
          <Notice message={SAVE_ERROR_MESSAGE} />
        </View>
      )}
      <KeyboardAwareScrollView
        ref={scrollRef}
        // A change made during the write would be lost.
        style={saveStatus === "pending" && tw`pointer-events-none`}
        bottomOffset={BOTTOM_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[tw`gap-4 px-4 pt-2`, { paddingBottom: insets.bottom + BOTTOM_CLEARANCE }]}
      >
        {!storedEntry && !isPremium && !isExiting && <FullLogNotice />}
        {storedEntry && draftValues && <Notice variant="info" message={RESUMED_EDIT_MESSAGE} />}
        <SpeciesField speciesId={values.speciesId} error={errors.speciesId} />
        <DateField foundOn={values.foundOn} error={errors.foundOn} onChange={(foundOn) => updateValues({ foundOn })} />
        <View style={tw`gap-2`}>
          <LocationField
            locationLabel={values.locationLabel}
            error={errors.locationLabel}
            onChange={(locationLabel) => updateValues({ locationLabel })}
          />
          <PositionField position={values.position} onChange={(position) => updateValues({ position })} />
        </View>
        <View onLayout={(event) => (notesOffsetRef.current = event.nativeEvent.layout.y)}>
          <TextField
            label="Notes"
            placeholder="What will you want to know next year?"
            value={values.notes}
            characterLimit={MAX_NOTES_LENGTH}
            isMultiline
            error={errors.notes}
            onChange={(notes) => updateValues({ notes })}
          />
        </View>
        <PhotoField fileNames={values.photoFileNames} photoRequest={photoRequest} onRemove={removePhoto} />
        {storedEntry && (
          <Button
            label="Delete find"
            iconName="trash-outline"
            variant="dangerOutline"
            onPress={() => deleteEntry(storedEntry)}
            style={tw`mt-4`}
          />
        )}
      </KeyboardAwareScrollView>
    </View>
  );
}
