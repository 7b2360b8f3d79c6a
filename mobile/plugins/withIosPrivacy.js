const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Expo has no API for either setting. The shared URL cache would write responses, and the
// Authorization headers of their requests, to disk.
const LAUNCH_STATEMENTS = `    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/** Disables the HTTP cache and excludes the documents directory from backups, at every launch. */
module.exports = function withIosPrivacy(config) {
  return withAppDelegate(config, (modConfig) => {
    // Throws when a new project template no longer contains the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: LAUNCH_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'qapha-privacy',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
