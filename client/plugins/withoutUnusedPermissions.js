const { AndroidConfig, withEntitlementsPlist } = require("expo/config-plugins");

// Gradle merges these in from Expo's template, the native modules and their Maven dependencies.
const UNUSED_ANDROID_PERMISSIONS = [
  // The template.
  "android.permission.SYSTEM_ALERT_WINDOW",
  // The system pickers grant access to the chosen file.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // expo-image-picker. The app opens only the photo library.
  "android.permission.CAMERA",
  // expo-calendar. The add-event dialog belongs to the calendar app.
  "android.permission.READ_CALENDAR",
  "android.permission.WRITE_CALENDAR",
  // expo-location accepts the coarse permission alone.
  "android.permission.ACCESS_FINE_LOCATION",
  // NetInfo omits the Wi-Fi network's details without it.
  "android.permission.ACCESS_WIFI_STATE",
  // androidx.biometric, through expo-secure-store.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // Install Referrer, through expo-notifications' dependency expo-application.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Firebase Messaging, through expo-notifications.
  "com.google.android.c2dm.permission.RECEIVE",
  // ShortcutBadger, through expo-notifications.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

module.exports = function withoutUnusedPermissions(config) {
  return withoutPushEntitlement(
    AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_ANDROID_PERMISSIONS),
  );
};
