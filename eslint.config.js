const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");

const NOT_IN_HERMES = "Hermes does not implement it.";
const USE_HAPTICS = "Call useHaptics(), which obeys the haptics setting.";

const DOM_GLOBALS = [
  "window",
  "document",
  "localStorage",
  "sessionStorage",
  "location",
  "navigator",
];

const HERMES_GAPS = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
].map((restriction) => ({ ...restriction, message: NOT_IN_HERMES }));

const RESTRICTED_IMPORTS = [
  ...["lucide-react-native", "lucide-react-native/icons"].map((name) => ({
    name,
    allowTypeImports: true,
    message: "Import lucide-react-native/icons/<name>: the barrel adds 2 MB to the bundle.",
  })),
  { name: "react-native", importNames: ["Vibration"], message: USE_HAPTICS },
];

const SHARED_DIRECTORIES = ["adapters", "api", "components", "hooks", "store", "styles", "utils"];

const IMPORT_ZONES = [
  { target: ["./src", "./index.ts"], from: ["./dev", "./server", "./e2e", "./__tests__"] },
  {
    target: ["./src/!(adapters)/**", "./src/*.tsx", "./src/adapters/*.ts"],
    from: "./src/adapters/native/**",
    message: "Read adapters from useAdapters().",
  },
  {
    target: SHARED_DIRECTORIES.map((name) => `./src/${name}`),
    from: "./src/modules",
    message: "Shared code must not depend on a feature module.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    "server",
    "android",
    "ios",
    "**/dist",
    "**/.expo",
    "dev/.data",
    "coverage",
    "playwright-report",
    "test-results",
    "src/api/*generated*",
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // TypeScript checks the same, and these rules parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "no-restricted-imports": [
        "error",
        ...RESTRICTED_IMPORTS,
        { name: "expo-haptics", message: USE_HAPTICS },
      ],
      "no-restricted-globals": [
        "error",
        ...DOM_GLOBALS.map((name) => ({ name, message: "A phone has no DOM." })),
        { name: "crypto", message: NOT_IN_HERMES },
        { name: "__DEV__", message: "Pass dev behaviour in as an adapter from dev/." },
      ],
      "no-restricted-properties": ["error", ...HERMES_GAPS],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: "src/ is phone code. Pass browser behaviour in as an adapter from dev/preview.",
        },
        { selector: "MemberExpression[property.name='playHaptic']", message: USE_HAPTICS },
        { selector: "ObjectPattern > Property[key.name='playHaptic']", message: USE_HAPTICS },
      ],
    },
  },
  {
    files: ["src/adapters/native/haptics.ts"],
    rules: { "no-restricted-imports": ["error", ...RESTRICTED_IMPORTS] },
  },
  { files: ["src/hooks/useHaptics.ts"], rules: { "no-restricted-syntax": "off" } },
  {
    files: ["**/*.{js,cjs}"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["__tests__/**/*.js"],
    languageOptions: {
      globals: { jest: "readonly", beforeEach: "readonly", afterEach: "readonly" },
    },
  },
  // The rule's list of DOM properties lacks this React 19 event.
  {
    files: ["dev/preview/**"],
    rules: { "react/no-unknown-property": ["error", { ignore: ["onScrollEnd"] }] },
  },
  // Playwright's fixtures call a function named use, and must destructure their first parameter.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" } },
]);
