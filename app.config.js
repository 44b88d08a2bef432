const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const { description, version } = require("./package.json");

const getAssetPath = (name) => `${__dirname}/assets/${name}.png`;

/** Config plugin that raises AsyncStorage's 6 MB default on Android, which would limit songs. */
const withStorageSizeLimit = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "1024",
    );
    return gradleConfig;
  });

module.exports = {
  name: "Yardmark",
  slug: "yardmark",
  scheme: "yardmark",
  description,
  version,
  platforms: ["ios", "android", "web"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: getAssetPath("icon"),
  ios: {
    bundleIdentifier: "app.yardmark",
    supportsTablet: true,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: "app.yardmark",
    allowBackup: true,
    // The template requests these, but the system file picker and share sheet need none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: getAssetPath("adaptive-foreground"),
      backgroundImage: getAssetPath("adaptive-background"),
      monochromeImage: getAssetPath("adaptive-foreground"),
    },
  },
  web: { output: "single", favicon: getAssetPath("favicon") },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    "expo-mail-composer",
    // This plugin's default backup rules exclude AsyncStorage's database on Android.
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: getAssetPath("splash"),
        imageWidth: 128,
        backgroundColor: "#FFFFFF",
        dark: { image: getAssetPath("splash"), backgroundColor: "#131313" },
      },
    ],
    withStorageSizeLimit,
  ],
};
