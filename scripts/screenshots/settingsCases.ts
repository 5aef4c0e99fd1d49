import { chooseFile } from "@/scripts/preview/previewPage";
import {
  PREMIUM_STATE,
  revealText,
  STALE_PREMIUM_STATE,
  type ScreenshotCase,
  type ScreenshotStep,
} from "@/scripts/screenshots/screenshotCase";

const UPGRADE_BANNER = /^Unlock all/;

function chooseBackup(filePath: string = "tests/fixtures/backup-v1.zip"): ScreenshotStep {
  return (page) => chooseFile(page, "Choose backup file", filePath);
}

export const PAYWALL_CASES: ScreenshotCase[] = [
  { name: "paywall", steps: [UPGRADE_BANNER] },
  {
    name: "paywall-loading",
    isLoadingState: true,
    query: { billing: "slow" },
    steps: [UPGRADE_BANNER, revealText("Privacy", "nearest")],
  },
  { name: "paywall-purchasing", query: { billing: "slow" }, steps: [UPGRADE_BANNER, "Start free trial"] },
  {
    name: "paywall-cancelled",
    query: { billing: "cancel" },
    steps: [UPGRADE_BANNER, "Start free trial", revealText(/^Purchase cancelled/)],
  },
  {
    name: "paywall-failed",
    query: { billing: "fail" },
    steps: [UPGRADE_BANNER, "Start free trial", revealText(/^The purchase/)],
  },
  {
    name: "paywall-unreachable",
    query: { billing: "unreachable" },
    storedState: STALE_PREMIUM_STATE,
    steps: [UPGRADE_BANNER, revealText("Retry")],
  },
  { name: "paywall-no-plans", query: { billing: "unavailable" }, steps: [UPGRADE_BANNER, revealText("Privacy")] },
];

export const SETTINGS_CASES: ScreenshotCase[] = [
  { name: "settings", tab: "Settings", storedState: PREMIUM_STATE },
  { name: "settings-end", tab: "Settings", steps: [revealText("Terms")] },
  {
    name: "settings-free",
    tab: "Settings",
    steps: ["Restore purchases", revealText("No active subscription found", "nearest")],
  },
  { name: "settings-stale", tab: "Settings", query: { billing: "unreachable" }, storedState: STALE_PREMIUM_STATE },
  { name: "safety-notice", tab: "Settings", steps: ["Safety notice"] },
  { name: "law", tab: "Settings", steps: ["Law and good practice"] },
  { name: "about", tab: "Settings", steps: ["About Trug"] },
  { name: "privacy", tab: "Settings", steps: ["Privacy"] },
  { name: "terms", tab: "Settings", steps: ["Terms"] },

  { name: "backup", tab: "Settings", query: { entries: "8" }, steps: [/^Back up/] },
  { name: "backup-empty", tab: "Settings", steps: [/^Back up/, revealText("Nothing to back up yet")] },
  {
    name: "backup-created",
    tab: "Settings",
    query: { entries: "8" },
    steps: [/^Back up/, "Create backup", revealText(/^Backup created/)],
  },
  {
    name: "backup-failed",
    tab: "Settings",
    query: { log: "unreadable" },
    steps: [/^Back up/, "Create backup", "Export CSV"],
  },
  { name: "backup-in-progress", tab: "Settings", query: { log: "loading" }, steps: [/^Back up/, "Create backup"] },
  { name: "restore", tab: "Settings", steps: ["Restore from a backup"] },
  { name: "restore-preview", tab: "Settings", steps: ["Restore from a backup", chooseBackup()] },
  { name: "restore-finished", tab: "Settings", steps: ["Restore from a backup", chooseBackup(), "Restore"] },
  {
    name: "restore-failed",
    tab: "Settings",
    query: { log: "full" },
    steps: ["Restore from a backup", chooseBackup(), "Restore"],
  },
  { name: "restore-wrong-file", tab: "Settings", steps: ["Restore from a backup", chooseBackup("package.json")] },
];
