const resolveWorklets = require("react-native-worklets/jest/resolver");

// Resolve gesture-handler through its `react-native` field, as Metro does, so its callbacks are workletized.
const packageFilter = (manifest, directory) =>
  directory.includes("react-native-gesture-handler") ? { ...manifest, main: manifest["react-native"] } : manifest;
module.exports = (request, options) => resolveWorklets(request, { ...options, packageFilter });
