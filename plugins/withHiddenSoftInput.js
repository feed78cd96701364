const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Without `stateHidden`, Android opens the keyboard when the app comes to the front with a focused input, whatever
 * its `showSoftInputOnFocus`. The keyboard would then cover the passcode keypad.
 */
module.exports = function withHiddenSoftInput(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$['android:windowSoftInputMode'] = 'stateHidden|adjustResize';
    return modConfig;
  });
};
