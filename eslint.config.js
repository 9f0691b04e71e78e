import { builtinModules } from "node:module";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

/** A layer may import only those after it. */
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "context",
  "services",
];
const LEAVES = ["styles", "utils"];
const ENTRIES = ["index.js", "App.js"];
const APP = [...ENTRIES, ...LAYERS, ...LEAVES];

const VIEW_LAYERS = ["navigation", "screens", "components"];

/** These take a query, a cache key or an action's name. */
const DATA_ACCESS_HOOKS = [
  "useCounts",
  "useDraftAction",
  "useLookup",
  "usePaged",
  "useRemembered",
  "useServerAction",
  "useSubscription",
].map((name) => `hooks/${name}.js`);

const USE_RESOURCE_HOOK =
  "Use the resource's hook in hooks/, which owns its query, cache key and action names.";

const filesIn = (paths) =>
  paths.map((path) => (path.endsWith(".js") ? path : `${path}/**`));

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...ENTRIES, ...LAYERS.slice(0, index)],
    message: `Imports run one way: ${LAYERS.join(" → ")} → domain.`,
  })),
  {
    target: LEAVES,
    from: [...ENTRIES, ...LAYERS],
    message: "styles/ and utils/ are leaves.",
  },
  {
    target: "screens",
    from: "screens/**/*Screen.js",
    message: "Screens never import each other.",
  },
  {
    target: VIEW_LAYERS,
    from: ["services", ...DATA_ACCESS_HOOKS],
    message: USE_RESOURCE_HOOK,
  },
  {
    target: APP,
    from: ["functions", "scripts"],
    except: ["./domain"],
    message: "The app shares only the domain with the server.",
  },
  {
    target: ["functions", "scripts"],
    from: APP,
    message: "The server can't import the app.",
  },
  {
    target: "functions/domain",
    from: "functions",
    except: ["./domain"],
    message: "The domain stands alone.",
  },
  {
    target: [...APP, "app.config.js", "functions", "scripts"],
    from: ["dev", "test"],
    message: "Nothing shipped imports dev/ or test/.",
  },
];

/** Built-ins that Node and Chromium have and the app's Hermes lacks. */
const MISSING_IN_HERMES = {
  globals: ["FinalizationRegistry", "SharedArrayBuffer", "WebAssembly"],
  properties: [
    { property: "toSorted" },
    { object: "Array", property: "fromAsync" },
    { object: "Map", property: "groupBy" },
    { object: "Object", property: "groupBy" },
    ...[
      "DisplayNames",
      "ListFormat",
      "PluralRules",
      "RelativeTimeFormat",
      "Segmenter",
    ].map((property) => ({ object: "Intl", property })),
  ],
};
const HERMES_MESSAGE = "Hermes lacks this, so it would crash on a phone.";

const FIREBASE = "^@?firebase($|[/-])";

const forbidImports = (message, regexes) => ({
  "no-restricted-imports": [
    "error",
    { patterns: regexes.map((regex) => ({ regex, message })) },
  ],
});

export default defineConfig([
  globalIgnores([
    "**/.expo",
    "**/dist",
    "dev/.data",
    "test-results",
    "android",
    "ios",
  ]),
  expo,
  {
    languageOptions: {
      ecmaVersion: "latest",
      parserOptions: { ecmaVersion: "latest" },
    },
    rules: {
      // With no type checker, nothing else catches a missing export.
      "import/named": "error",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones },
      ],
      "no-restricted-globals": ["error", "__DEV__"],
    },
  },
  {
    files: filesIn(APP),
    ignores: filesIn(["index.js", "services"]),
    rules: forbidImports("Go through services/.", [
      FIREBASE,
      "^@react-native-async-storage/",
    ]),
  },
  {
    files: filesIn(["functions", "scripts", "dev", "test"]),
    ignores: ["functions/domain/**"],
    languageOptions: { globals: globals.nodeBuiltin },
    // These guard how Metro inlines settings, which doesn't apply in Node.
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  {
    files: filesIn(VIEW_LAYERS),
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name='backend']",
          message: USE_RESOURCE_HOOK,
        },
      ],
    },
  },
  {
    files: filesIn([...APP, "functions/domain"]),
    rules: {
      "no-restricted-globals": [
        "error",
        "__DEV__",
        ...["document", "localStorage", ...MISSING_IN_HERMES.globals].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES.properties.map((entry) => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  { files: ["**/*.cjs"], languageOptions: { globals: globals.node } },
  {
    files: ["functions/domain/**"],
    rules: {
      ...forbidImports("The domain runs in the app and on the server alike.", [
        FIREBASE,
        "^(@?react|@?expo|node:)",
        `^(${builtinModules.join("|")})$`,
      ]),
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: "The domain has no clock: take `now` as an argument.",
        },
      ],
    },
  },
  {
    files: ["test/**"],
    ignores: filesIn(["test/e2e", "test/screenshots", "test/bench"]),
    languageOptions: { globals: globals.jest },
  },
]);
