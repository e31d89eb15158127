import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const APPLY_SCRIPT = `
apply from: new File(rootDir, '../plugins/release-signing.gradle')
`;

/** Signs release builds with the upload key, where Expo's template would use the debug key. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY_SCRIPT)) mod.modResults.contents += APPLY_SCRIPT;
    return mod;
  });

export default withReleaseSigning;
