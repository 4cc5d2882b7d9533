const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGES = ['fontScale', 'density', 'fontWeightAdjustment', 'colorMode', 'navigation'];

// At these changes Android would make the activity anew, which unmounts React and breaks the pickers.
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const handled = new Set([...activity['android:configChanges'].split('|'), ...CHANGES]);
    activity['android:configChanges'] = [...handled].join('|');
    return manifest;
  });
