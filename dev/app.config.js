const productionConfig = require("../app.config");

/**
 * Its own name and ids let a development build sit beside the released app on one phone.
 *
 * @param {import("expo/config").ConfigContext} context
 * @returns {import("expo/config").ExpoConfig}
 */
module.exports = function developmentConfig(context) {
  const { ios, android, ...shared } = productionConfig(context);
  return {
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
    web: { name: shared.name, output: "single", favicon: "../assets/favicon.png" },
  };
};
