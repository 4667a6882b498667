import expo from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import { defineConfig, globalIgnores } from "eslint/config";
import { readdirSync } from "node:fs";
import typescript from "typescript-eslint";

const API = "apps/api/src";
const APP = "apps/mobile/src";
const TESTS = ["**/*.test.*", "**/test/**", "e2e/**", "bench/**"];

/** Each layer may import only the layers after it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map((folder) => `${root}/${folder}`),
    from: layers.slice(0, index + 1).flatMap((above) => above.map((folder) => `${root}/${folder}`)),
  }));

const features = readdirSync(new URL(`${APP}/features`, import.meta.url));
const zones = [
  ...oneWay(API, [
    ["routes", "pages"],
    ["middlewares"],
    ["services"],
    ["repositories", "workers"],
    ["access"],
    ["lib"],
    ["config"],
  ]),
  ...oneWay(APP, [["navigation"], ["features"], ["components"], ["services"], ["store", "theme", "i18n", "lib"]]),
  ...features.map((feature) => ({
    target: `${APP}/features/${feature}`,
    from: `${APP}/features`,
    except: [`./${feature}`, ...features.map((other) => `./${other}/index.ts`)],
    message: "Use another feature only through its index.ts.",
  })),
  { target: "packages/shared", from: "apps" },
  { target: API, from: "apps/mobile" },
  { target: APP, from: "apps/api" },
];

export default defineConfig(
  globalIgnores(["**/dist", "**/generated", "**/.expo", "data", "test-results"]),
  expo,
  {
    settings: {
      "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // The compiler checks these, and far faster.
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...typescript.configs.strict.reduce((rules, config) => ({ ...rules, ...config.rules }), {}),
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "@typescript-eslint/no-dynamic-delete": "off",
      "@typescript-eslint/no-invalid-void-type": "off",
    },
  },
  { files: ["**/*.mjs"], languageOptions: { globals: { Buffer: "readonly" } } },
  {
    files: ["{apps,packages}/*/src/**"],
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { zones }] },
  },
  { ignores: ["apps/mobile/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  { files: [`${APP}/**/*.tsx`], ignores: TESTS, plugins: { i18next }, rules: { "i18next/no-literal-string": "error" } },
  {
    files: [`${APP}/**/*.{ts,tsx}`],
    ignores: [...TESTS, `${APP}/theme/**`],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Colours belong in theme/." },
      ],
    },
  },
);
