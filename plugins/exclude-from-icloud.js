const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()\n';

const EXCLUSION = `    // The database and the photos live in Documents, which iCloud would otherwise copy.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

function addExclusion(appDelegate) {
  if (appDelegate.includes(EXCLUSION)) return appDelegate;
  if (!appDelegate.includes(ANCHOR))
    throw new Error('AppDelegate has changed: update plugins/exclude-from-icloud.js');
  return appDelegate.replace(ANCHOR, EXCLUSION + ANCHOR);
}

/** iOS has no setting for this, and expo-file-system no call. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = addExclusion(mod.modResults.contents);
    return mod;
  });
