const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-widgets adds the push entitlement even when push notifications are disabled.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
