const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cpSync } = require('node:fs');
const { join } = require('node:path');

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const resources = join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      cpSync(join(__dirname, 'android-res'), resources, { recursive: true });
      return mod;
    },
  ]);

// Android's backup stores nothing once it is given over 25 MB, so it gets the database and no photo.
module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    return manifest;
  });
