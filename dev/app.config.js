const { expo } = require("../app.json");

// Expo Go and the browser use no native configuration, whose paths are relative to the project root.
const { android, ios, plugins, ...sharedConfig } = expo;

module.exports = { ...sharedConfig, icon: `../${expo.icon}`, platforms: [...expo.platforms, "web"] };
