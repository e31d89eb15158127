import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
  withSettingsGradle,
} from 'expo/config-plugins';

// Play requires a version code that no phone build of the same package has used.
const WATCH_VERSION_CODE_OFFSET = 1_000_000;

const WATCH_MODULE_SETTINGS = `
include ':watch'
project(':watch').projectDir = new File(rootDir, '../watch/app')
`;

/** Adds `watch/app` to the generated Gradle build as `:watch`. Its build.gradle takes the signing keys from `:app`. */
const withWatchApp: ConfigPlugin = (config) => {
  const { package: applicationId, versionCode } = config.android ?? {};
  if (applicationId === undefined || versionCode === undefined) {
    throw new Error('withWatchApp requires android.package and android.versionCode in the app config');
  }
  const properties = {
    'watch.applicationId': applicationId,
    'watch.versionCode': String(WATCH_VERSION_CODE_OFFSET + versionCode),
  };
  return withProperties(withWatchModule(config), properties);
};

const withWatchModule: ConfigPlugin = (config) =>
  withSettingsGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(WATCH_MODULE_SETTINGS))
      mod.modResults.contents += WATCH_MODULE_SETTINGS;
    return mod;
  });

const withProperties: ConfigPlugin<Record<string, string>> = (config, properties) =>
  withGradleProperties(config, (mod) => {
    for (const [key, value] of Object.entries(properties)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, key, value);
    }
    return mod;
  });

export default withWatchApp;
