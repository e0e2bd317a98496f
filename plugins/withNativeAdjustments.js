const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins')

// Twice the app's 10 MB data budget. Android's default is 6 MB.
const STORAGE_LIMIT_MB = 20

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withLandscapeOrientation = (config) =>
  withAndroidManifest(config, (mod) => {
    // The TV plugin deletes this attribute, which would let a phone rotate to portrait.
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults)
    activity.$['android:screenOrientation'] = 'sensorLandscape'
    return mod
  })

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withStorageLimit = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    )
    return mod
  })

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    // expo-notifications adds it, but the app does not use Apple's push service.
    delete mod.modResults['aps-environment']
    return mod
  })

/**
 * Must be the first entry of `plugins`: Expo applies the first plugin's changes last.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withPlugins(config, [withLandscapeOrientation, withStorageLimit, withoutPushEntitlement])
