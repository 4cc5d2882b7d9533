const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for push, which local reminders do not need.
// Plugins edit the file in reverse order, so this one is listed first.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
