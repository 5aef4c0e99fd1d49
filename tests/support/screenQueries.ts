import { screen } from "@testing-library/react-native";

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

export const LOG_ROW_LABEL = /^[^:]+?, \d+ \w{3} \d{4}/;

export function listLogRows() {
  return listLabels(LOG_ROW_LABEL);
}

export function listHeadings() {
  return screen.getAllByRole("heading").map((heading) => heading.props.children);
}
