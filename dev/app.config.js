const { ios, android, ...shared } = require("../app.config");

/**
 * Its own name and ids let a development build sit beside the released app on one phone.
 *
 * @type {import("expo/config").ExpoConfig}
 */
module.exports = {
  ...shared,
  name: `${shared.name} Dev`,
  slug: `${shared.slug}-dev`,
  scheme: `${shared.scheme}-dev`,
  platforms: [...shared.platforms, "web"],
  ios: { ...ios, bundleIdentifier: `${ios.bundleIdentifier}.dev` },
  android: {
    ...android,
    package: `${android.package}.dev`,
    // A development build loads its code from Metro.
    blockedPermissions: android.blockedPermissions.filter(
      (name) => name !== "android.permission.INTERNET",
    ),
  },
  web: { name: shared.name, output: "single", favicon: require.resolve("../assets/favicon.png") },
};
