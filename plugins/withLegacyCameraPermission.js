const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION_NAME = "android.permission.WRITE_EXTERNAL_STORAGE";

/** expo-image-picker opens the camera on Android 7–9 only with this permission, so it is declared for those alone. */
module.exports = function withLegacyCameraPermission(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const { manifest } = config.modResults;
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter((permission) => permission.$["android:name"] !== PERMISSION_NAME),
      {
        $: { "android:name": PERMISSION_NAME, "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" },
      },
    ];
    return config;
  });
};
