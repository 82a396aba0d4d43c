const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications and expo-widgets add the push entitlement, and every notification here is
 * local. Mods run in reverse order, so app.json must list this plugin before those two.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
