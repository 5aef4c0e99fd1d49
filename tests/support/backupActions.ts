import { createMemoryFile } from "@/dev/memoryFileDirectory";
import { advanceTime } from "@/tests/support/appLifecycle";
import { openTab, pressButton } from "@/tests/support/userActions";

/** Covers the zero-delay timers through which a backup or restore yields to rendering. */
export const FILE_OPERATION_DURATION_MS = 200;

export async function pressFileButton(name) {
  await pressButton(name);
  await advanceTime(FILE_OPERATION_DURATION_MS);
}

export async function openBackupScreen() {
  await openTab("Settings");
  await pressButton(/^Back up and export/);
}

export function readSharedFile({ fileService }) {
  const [fileName] = fileService.shareFile.mock.calls.at(-1);
  return fileService.temporaryDirectory.readFile(fileName);
}

export async function chooseBackupFile({ fileService }, bytes) {
  fileService.pickFile.mockResolvedValue(createMemoryFile(bytes));
  await openTab("Settings");
  await pressButton("Restore from a backup");
  await pressFileButton("Choose backup file");
}
