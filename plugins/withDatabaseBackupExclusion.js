const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Documents/SQLite is expo-sqlite's default directory. The flag applies to everything inside it.
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/**
 * Keeps the database out of iOS backups by flagging its directory on every launch. No Expo module
 * exposes the flag. `mergeContents` throws if a new template lacks the anchor.
 */
module.exports = function withDatabaseBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: 'database-backup-exclusion',
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
