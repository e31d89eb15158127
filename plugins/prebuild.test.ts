/** @jest-environment node */
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'plugins',
  'modules/wear-data-layer/expo-module.config.json',
  'modules/wear-data-layer/android/build.gradle',
  'watch/app/build.gradle',
];
const MANIFEST = 'app/src/main/AndroidManifest.xml';
const GENERATED_FILES = ['settings.gradle', 'gradle.properties', 'app/build.gradle', MANIFEST];

let projectDirectory;
let firstRunContents;
let manifest;

function runNodeScript(script, ...args) {
  return execFileSync(process.execPath, [path.join('node_modules', script), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runPrebuild() {
  runNodeScript('expo/bin/cli', 'prebuild', '--platform', 'android', '--no-install', '--no-clean');
}

function resolveGenerated(file) {
  return path.resolve(projectDirectory, 'android', file);
}

function readGenerated(file) {
  return readFileSync(resolveGenerated(file), 'utf8');
}

function readGradleProperty(key) {
  const items = AndroidConfig.Properties.parsePropertiesFile(readGenerated('gradle.properties'));
  return items.find((item) => item.key === key)?.value;
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runPrebuild();
  firstRunContents = GENERATED_FILES.map(readGenerated);
  runPrebuild();
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(resolveGenerated(MANIFEST));
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('expo prebuild', () => {
  it('generates the same files on a second run', () => {
    expect(GENERATED_FILES.map(readGenerated)).toEqual(firstRunContents);
  });

  it('includes the watch module once', () => {
    expect(readGenerated('settings.gradle').match(/^include ':watch'$/gm)).toHaveLength(1);
  });

  it('points the watch module at a directory with a Gradle build file', () => {
    const [, directory] = readGenerated('settings.gradle').match(
      /':watch'\)\.projectDir = new File\(rootDir, '(.+)'\)/,
    );

    expect(existsSync(resolveGenerated(`${directory}/build.gradle`))).toBe(true);
  });

  it("gives the watch the phone's application id", () => {
    expect(readGenerated('app/build.gradle')).toContain("applicationId 'app.hockeyshifttracker'");
    expect(readGradleProperty('watch.applicationId')).toBe('app.hockeyshifttracker');
  });

  it("offsets the watch's version code from the phone's", () => {
    const [, phoneVersionCode] = readGenerated('app/build.gradle').match(/versionCode (\d+)/);

    expect(Number(readGradleProperty('watch.versionCode'))).toBe(1_000_000 + Number(phoneVersionCode));
  });

  it("writes every property that the watch's build file reads", () => {
    const keys = readGenerated('../watch/app/build.gradle').match(/(?<=property\(')[^']+/g);

    expect(keys.filter((key) => readGradleProperty(key) === undefined)).toEqual([]);
  });

  it("applies the release signing script after the template's debug signing", () => {
    const [, script] = readGenerated('app/build.gradle').match(/apply from: new File\(rootDir, '(.+)'\)\s*$/);

    expect(readGenerated(script)).toContain("signingConfigs.create('release')");
  });

  it('sets the minimum API level that Health Connect requires', () => {
    expect(readGradleProperty('android.minSdkVersion')).toBe('26');
  });

  it('turns cloud backup off', () => {
    expect(AndroidConfig.AllowBackup.getAllowBackupFromManifest(manifest)).toBe(false);
  });

  it('requests only the network, billing and three Health Connect write permissions', () => {
    const requested = manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(requested.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_HEART_RATE',
      'android.permission.health.WRITE_TOTAL_CALORIES_BURNED',
      'com.android.vending.BILLING',
    ]);
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('accepts the Health Connect rationale intent %s', (action) => {
    expect(readGenerated(MANIFEST)).toContain(`<action android:name="${action}"/>`);
  });

  it('sets a native accent color for each theme', () => {
    expect(readGenerated('app/src/main/res/values/styles.xml')).toContain('@color/colorAccent');
    expect(readGenerated('app/src/main/res/values/colors.xml')).toContain('"colorAccent">#0069B4');
    expect(readGenerated('app/src/main/res/values-night/colors.xml')).toContain('"colorAccent">#5CCFFF');
  });

  it('generates an adaptive icon with a monochrome layer', () => {
    expect(readGenerated('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });

  it('autolinks the Data Layer module', () => {
    const output = runNodeScript('expo/bin/autolinking', 'resolve', '--platform', 'android', '--json');
    const projects = JSON.parse(output).modules.flatMap((module) => module.projects);

    expect(projects.find(({ name }) => name === 'wear-data-layer').modules).toMatchObject([
      { classifier: 'app.hockeyshifttracker.weardatalayer.WearDataLayerModule' },
    ]);
  });
});
