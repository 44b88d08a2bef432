const { readdirSync } = require("node:fs");

const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** Ordered from highest to lowest. A directory may import only from lower layers. */
const LAYERS = [
  ["app"],
  ["features"],
  ["components"],
  ["hooks"],
  ["state"],
  ["services"],
  ["ui"],
  ["pdf", "smtp"],
  ["diagram"],
  ["drill"],
];
const PURE_LAYERS = ["pdf", "smtp", "diagram", "drill"];

const layerZones = LAYERS.flatMap((layer, index) =>
  layer.flatMap((directory) =>
    LAYERS.slice(0, index + 1)
      .flat()
      .filter((other) => other !== directory)
      .map((other) => ({ target: `src/${directory}`, from: `src/${other}` })),
  ),
);
const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: "src/features",
  except: [feature],
}));
const devOnlyZone = { target: ["src", "index.tsx"], from: ["dev", "test", "bench"] };

const unsupportedHermesApis = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
  { object: "Intl", property: "PluralRules" },
].map((api) => ({ ...api, message: `Hermes does not implement ${api.property}.` }));

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "test-results", "android", "ios", "src/uniwind-types.d.ts"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true }, "import/internal-regex": "^@(test)?/" },
    rules: {
      curly: ["error", "multi-line"],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["index.tsx", "src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, devOnlyZone] },
      ],
      "no-restricted-properties": ["error", ...unsupportedHermesApis],
    },
  },
  {
    files: PURE_LAYERS.map((directory) => `src/${directory}/**`),
    rules: { "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo*"] }] },
  },
]);
