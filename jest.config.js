const aliases = { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" };

module.exports = {
  // With a cold cache, the first screen test also transforms the whole app.
  testTimeout: 180000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/src/**/*.test.ts"],

      transform: { "\\.ts$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
      moduleNameMapper: aliases,
      // Global lookups are slow in Jest's sandbox, and the geometry properties use `Math` heavily.
      sandboxInjectedGlobals: ["Math"],
      setupFiles: ["<rootDir>/test/jest/seed.ts"],
    },
    {
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["<rootDir>/src/**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver.js",
      transformIgnorePatterns: [
        "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|uniwind))",
        "/node_modules/@react-native/babel-preset/",
      ],
      moduleNameMapper: {
        "\\.css$": "<rootDir>/test/jest/no-styles.ts",
        "^lucide-react-native/icons/(.*)$":
          "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
        "/ReanimatedSwipeable$":
          "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/ReanimatedSwipeable.tsx",
        ...aliases,
      },
      setupFilesAfterEnv: ["<rootDir>/test/jest/native.ts"],
    },
  ],
};
