import { LOG_ROW_LABEL } from "@/scripts/preview/logRowLabel";
import { chooseFile, fillField } from "@/scripts/preview/previewPage";
import { swipeLeft } from "@/scripts/preview/touchGestures";
import {
  PREMIUM_STATE,
  revealText,
  type ScreenshotCase,
  type ScreenshotStep,
} from "@/scripts/screenshots/screenshotCase";

const FILL_EDITOR_STEPS: ScreenshotStep[] = [
  /^(Add a|Log your first) find$/,
  /^Species:/,
  /^Blackberry,/,
  (page) => fillField(page, "Location", "Canal path"),
  (page) => fillField(page, "Notes", "Two tubs from the sunny bank."),
];

const addPhoto: ScreenshotStep = (page) => chooseFile(page, "Choose photo", "assets/thumbnails/blackberry.webp");
const swipeFirstRow: ScreenshotStep = (page) => swipeLeft(page.getByRole("button", { name: LOG_ROW_LABEL }).first());

const LIST_CASES: ScreenshotCase[] = [
  { name: "log", query: { entries: "120" }, storedState: PREMIUM_STATE },
  { name: "log-empty" },
  { name: "log-loading", isLoadingState: true, query: { log: "loading" } },
  { name: "log-error", query: { log: "unreadable" } },
  { name: "log-lapsed", query: { entries: "14" } },
  { name: "log-swiped", query: { entries: "4" }, steps: [swipeFirstRow] },
  { name: "log-undo", query: { entries: "4" }, steps: [swipeFirstRow, "Delete"] },
  {
    name: "log-no-match",
    query: { entries: "4" },
    steps: [(page) => fillField(page, "Search plants, places and notes", "banana")],
  },
  {
    name: "log-longest-text",
    steps: [
      ...FILL_EDITOR_STEPS,
      (page) => fillField(page, "Location", "Past the second stile ".repeat(4).slice(0, 80)),
      (page) => fillField(page, "Notes", "Plenty on the bank. ".repeat(100)),
      addPhoto,
      "Save",
    ],
  },
  { name: "log-undo-failed", query: { entries: "4", log: "full" }, steps: [swipeFirstRow, "Delete", "Undo"] },
  {
    name: "draft-edit",
    query: { entries: "4" },
    steps: [LOG_ROW_LABEL, (page) => fillField(page, "Notes", "Half written"), (page) => page.reload(), "Carry on"],
  },
  { name: "draft-offer", steps: [...FILL_EDITOR_STEPS, (page) => page.reload(), revealText("Carry on", "nearest")] },
];

const EDITOR_CASES: ScreenshotCase[] = [
  {
    name: "editor",
    query: { entries: "4", location: "precise" },
    steps: [...FILL_EDITOR_STEPS, "Use current position"],
  },
  { name: "editor-blank", steps: ["Log your first find"] },
  { name: "editor-picker", steps: ["Log your first find", /^Species:/] },
  {
    name: "editor-invalid",
    steps: ["Log your first find", (page) => fillField(page, "Location", "Far hedge ".repeat(9)), "Save"],
  },
  { name: "editor-limit-reached", query: { entries: "10" }, steps: ["Add a find"] },
  { name: "editor-save-failed", query: { log: "full" }, steps: [...FILL_EDITOR_STEPS, "Save"] },
  { name: "editor-locating", query: { location: "pending" }, steps: [...FILL_EDITOR_STEPS, "Use current position"] },
  {
    name: "editor-permissions-denied",
    query: { location: "denied", photos: "denied" },
    steps: [...FILL_EDITOR_STEPS, "Use current position", "Take photo", revealText(/^Camera access/)],
  },
  {
    name: "editor-photos",
    query: { entries: "4", location: "approximate" },
    steps: [LOG_ROW_LABEL, "Use current position", addPhoto, addPhoto, revealText("Delete find")],
  },
  {
    name: "editor-photo-missing",
    query: { photos: "missing" },
    steps: [...FILL_EDITOR_STEPS, addPhoto, revealText("Photos")],
  },
  { name: "photo", steps: [...FILL_EDITOR_STEPS, addPhoto, "View photo 1"] },
  { name: "photo-missing", query: { photos: "missing" }, steps: [...FILL_EDITOR_STEPS, addPhoto, "View photo 1"] },
  { name: "paywall-limit-reached", query: { entries: "10" }, steps: [...FILL_EDITOR_STEPS, "Save"] },
];

export const LOG_CASES: ScreenshotCase[] = [...LIST_CASES, ...EDITOR_CASES].map((logCase) => ({
  ...logCase,
  tab: "Log",
}));
