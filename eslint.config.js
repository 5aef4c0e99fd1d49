const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const UI_LAYERS = ["app", "screens", "components", "hooks", "stores"];
const TOOLING_DIRECTORIES = ["dev", "tests", "scripts"];

function createImportZone(target, forbiddenDirectories) {
  return { target, from: [...forbiddenDirectories, ...TOOLING_DIRECTORIES] };
}

const IMPORT_ZONES = [
  ...UI_LAYERS.map((layer, index) => createImportZone(layer, [...UI_LAYERS.slice(0, index), "services"])),
  createImportZone("catalogue", [...UI_LAYERS, "services"]),
  createImportZone("services", [...UI_LAYERS, "catalogue"]),
  createImportZone("lib", [...UI_LAYERS, "services", "catalogue"]),
  createImportZone("index.ts", []),
];

const HERMES_MESSAGE = "Hermes may not implement this API.";

module.exports = defineConfig([
  expoConfig,
  { ignores: ["**/dist/", "**/.expo/", "output/"] },
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "TaggedTemplateExpression[tag.name='tw'][quasi.expressions.length>0]",
          message: "React Compiler skips a component that interpolates into a tagged template. Use tw.style().",
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Intl", property: "Segmenter", message: HERMES_MESSAGE },
        { object: "Intl", property: "PluralRules", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: ["lib/**", "catalogue/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo)",
              allowTypeImports: true,
              message: "lib/ and catalogue/ must load under plain Node.",
            },
          ],
        },
      ],
    },
  },
  {
    // tsc does not check these files, so ESLint reports their undefined names.
    files: ["tests/**", "**/*.config.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "no-undef": "error" },
  },
]);
