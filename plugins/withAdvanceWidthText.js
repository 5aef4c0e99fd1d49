const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const TEXT_VIEW_STYLE = { name: "TrugTextView", parent: "Widget.AppCompat.TextView" };

/**
 * React Native measures text by glyph advances, but Android 15 wraps it by glyph bounds, which can push the last word
 * of a warning out of its box. This makes Android wrap by advances too.
 */
module.exports = function withAdvanceWidthText(expoConfig) {
  return withAndroidStyles(expoConfig, (config) => {
    const styleItems = [
      { parent: TEXT_VIEW_STYLE, name: "android:useBoundsForWidth", value: "false", targetApi: "35" },
      { parent: getAppThemeGroup(), name: "android:textViewStyle", value: `@style/${TEXT_VIEW_STYLE.name}` },
    ];
    for (const styleItem of styleItems) {
      config.modResults = assignStylesValue(config.modResults, { add: true, ...styleItem });
    }
    return config;
  });
};
