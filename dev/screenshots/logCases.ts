import { chooseFile, fillField } from "@/dev/browser/previewPage";
import { swipeLeft } from "@/dev/browser/touchGestures";
import { PREMIUM_STATE, revealText, type ScreenshotCase, type ScreenshotStep } from "@/dev/screenshots/screenshotCase";

const LOG_ROW = /, \d+ \w{3} \d{4}/;

const FILL_EDITOR_STEPS: ScreenshotStep[] = [
  /^(Add a|Log your first) find$/,
  /^Species:/,
  /^Blackberry,/,
  (page) => fillField(page, "Location", "Canal path"),
  (page) => fillField(page, "Notes", "Two tubs from the sunny bank."),
];

const addPhoto: ScreenshotStep = (page) => chooseFile(page, "Choose photo", "assets/thumbnails/blackberry.webp");
const swipeFirstRow: ScreenshotStep = (page) => swipeLeft(page.getByRole("button", { name: LOG_ROW }).first());

const LIST_CASES: ScreenshotCase[] = [
  { name: "log", query: { finds: "120" }, storedState: PREMIUM_STATE },
  { name: "log-empty" },
  { name: "log-loading", query: { log: "loading" } },
  { name: "log-error", query: { log: "unreadable" } },
  { name: "log-lapsed", query: { finds: "14" } },
  { name: "log-swiped", query: { finds: "4" }, steps: [swipeFirstRow] },
  { name: "log-undo", query: { finds: "4" }, steps: [swipeFirstRow, "Delete"] },
  {
    name: "log-no-match",
    query: { finds: "4" },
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
  { name: "draft-offer", steps: [...FILL_EDITOR_STEPS, (page) => page.reload(), revealText("Carry on", "nearest")] },
];

const EDITOR_CASES: ScreenshotCase[] = [
  { name: "editor", query: { finds: "4", location: "precise" }, steps: [...FILL_EDITOR_STEPS, "Use current position"] },
  { name: "editor-blank", steps: ["Log your first find"] },
  { name: "editor-picker", steps: ["Log your first find", /^Species:/] },
  {
    name: "editor-invalid",
    steps: ["Log your first find", (page) => fillField(page, "Location", "Far hedge ".repeat(9)), "Save"],
  },
  { name: "editor-limit-reached", query: { finds: "10" }, steps: ["Add a find"] },
  { name: "editor-save-failed", query: { log: "unwritable" }, steps: [...FILL_EDITOR_STEPS, "Save"] },
  { name: "editor-locating", query: { location: "pending" }, steps: [...FILL_EDITOR_STEPS, "Use current position"] },
  {
    name: "editor-permissions-denied",
    query: { location: "denied", photos: "denied" },
    steps: [...FILL_EDITOR_STEPS, "Use current position", "Take photo", revealText(/^Camera access/)],
  },
  {
    name: "editor-photos",
    query: { finds: "4", location: "approximate" },
    steps: [LOG_ROW, "Use current position", addPhoto, addPhoto, revealText("Delete find")],
  },
  {
    name: "editor-photo-missing",
    query: { photos: "missing" },
    steps: [...FILL_EDITOR_STEPS, addPhoto, revealText("Photos")],
  },
  { name: "photo", steps: [...FILL_EDITOR_STEPS, addPhoto, "View photo 1"] },
  { name: "photo-missing", query: { photos: "missing" }, steps: [...FILL_EDITOR_STEPS, addPhoto, "View photo 1"] },
  { name: "paywall-limit-reached", query: { finds: "10" }, steps: [...FILL_EDITOR_STEPS, "Save"] },
];

export const LOG_CASES: ScreenshotCase[] = [...LIST_CASES, ...EDITOR_CASES].map((logCase) => ({
  ...logCase,
  tab: "Log",
}));
