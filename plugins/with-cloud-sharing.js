const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const SCENE_DELEGATE_CLASS = 'OvenbellInviteSceneDelegate';

/**
 * Enables CloudKit in the app's default container, and routes tapped invites to modules/ovenbell-cloud.
 * List it before expo-build-properties: mods run in reverse order, and that plugin writes the scene manifest.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCloudSharing(config) {
  const entitledConfig = withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.icloud-services'] = ['CloudKit'];
    modConfig.modResults['com.apple.developer.icloud-container-identifiers'] = [
      `iCloud.${config.ios.bundleIdentifier}`,
    ];
    return modConfig;
  });

  return withInfoPlist(entitledConfig, (modConfig) => {
    const manifest = modConfig.modResults.UIApplicationSceneManifest;
    if (!manifest) {
      throw new Error('UIApplicationSceneManifest is missing. List with-cloud-sharing before expo-build-properties.');
    }
    const scenes = manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.map((scene) => ({
      ...scene,
      UISceneDelegateClassName: SCENE_DELEGATE_CLASS,
    }));
    modConfig.modResults.UIApplicationSceneManifest = {
      ...manifest,
      UISceneConfigurations: { UIWindowSceneSessionRoleApplication: scenes },
    };
    modConfig.modResults.CKSharingSupported = true;
    return modConfig;
  });
};
