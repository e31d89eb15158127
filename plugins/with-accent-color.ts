import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const ATTRIBUTE_NAME = 'colorAccent';

/** Sets the color of native date pickers, dialog buttons and text handles, which is otherwise AppCompat's teal. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  const { Colors, Styles } = AndroidConfig;
  config = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: ATTRIBUTE_NAME, value: light });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: ATTRIBUTE_NAME, value: dark });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: ATTRIBUTE_NAME,
      value: `@color/${ATTRIBUTE_NAME}`,
    });
    return mod;
  });
};

export default withAccentColor;
