const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications adds iOS's push entitlement, which local reminders don't need and a free
// developer account can't sign. Mods run in reverse, so this plugin is listed before that one.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
