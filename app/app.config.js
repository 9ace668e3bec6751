const { withAndroidManifest } = require('expo/config-plugins');

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** Only the camera on Android 9 and older needs this permission. Expo declares it up to Android 12. */
function limitStoragePermission(config) {
  for (const { $: attributes } of config.modResults.manifest['uses-permission']) {
    if (attributes['android:name'] === STORAGE_PERMISSION)
      attributes['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
  }
  return config;
}

module.exports = ({ config }) => withAndroidManifest(config, limitStoragePermission);
