import { expo as appConfig } from "@/app.json";

test("Android's cloud backup cannot upload the log", () => {
  expect(appConfig.android.allowBackup).toBe(false);
});
