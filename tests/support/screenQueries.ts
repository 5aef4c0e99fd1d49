import { screen } from "@testing-library/react-native";
import { LOG_ROW_LABEL } from "@/scripts/preview/logRowLabel";

/** Returns the accessibility labels that match `pattern`, in screen order. */
export function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map((element) => element.props.accessibilityLabel ?? element.props["aria-label"]);
}

/** Returns the common names of the species rows, locked or not. */
export function listSpeciesNames() {
  return listLabels(/, \w+ look-alike|, locked$/).map((label) => label.split(",")[0]);
}

export function listLogRows() {
  return listLabels(LOG_ROW_LABEL);
}

/** Omits the navigation header's title, which is native on iOS and a level 1 heading on Android. */
export function listHeadings() {
  return screen
    .getAllByRole("heading")
    .filter((heading) => !heading.props["aria-level"])
    .map((heading) => heading.props.children);
}
