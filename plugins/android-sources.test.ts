/**
 * Checks references in watch/app and modules/wear-data-layer that otherwise only an Android build resolves.
 *
 * @jest-environment node
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const WATCH = {
  name: 'the watch app',
  directory: 'watch/app',
  sharedDirectories: ['watch/app/heart-rate', 'watch/engine', 'watch/ui'],
  capability: 'hockey_shift_tracker_watch',
  peerCapability: 'hockey_shift_tracker_phone',
};
const PHONE_MODULE = {
  name: "the phone's native module",
  directory: 'modules/wear-data-layer/android',
  sharedDirectories: ['modules/wear-data-layer/inbox'],
  capability: 'hockey_shift_tracker_phone',
  peerCapability: 'hockey_shift_tracker_watch',
};
const TOP_LEVEL_DECLARATION = /^(?:[a-z]+ )*(?:class|interface|object|fun|val) (?:<.+?> )?(?:\w+\.)?(\w+)/gm;

function readText(file) {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, file), 'utf8');
}

/** Returns the first group of every match. Throws when there is none, so that no check passes on an empty list. */
function extractAll(text, pattern) {
  const groups = [...text.matchAll(pattern)].map((match) => match[1]);
  if (groups.length === 0) throw new Error(`pattern ${pattern} has no match`);
  return groups;
}

function listSourceFiles(directories, extension = '') {
  return directories
    .map((directory) => path.posix.join(directory, 'src/main'))
    .flatMap((root) =>
      readdirSync(path.join(REPOSITORY_DIRECTORY, root), { recursive: true }).map((file) =>
        path.posix.join(root, ...file.split(path.sep)),
      ),
    )
    .filter((file) => path.extname(file) !== '' && file.endsWith(extension));
}

function readSources(directories, extension) {
  return listSourceFiles(directories, extension).map(readText).join('\n');
}

function listDeclarations(directories) {
  return listSourceFiles(directories, '.kt').flatMap((file) => {
    const source = readText(file);
    const [packageName] = extractAll(source, /^package (\S+)/gm);
    return extractAll(source, TOP_LEVEL_DECLARATION).map((name) => `${packageName}.${name}`);
  });
}

function listResources(directories) {
  return listSourceFiles(directories).flatMap((file) => {
    const [, type, name] = file.match(/\/res\/([a-z]+)[^/]*\/(\w+)\./) ?? [];
    if (type === undefined) return [];
    if (type !== 'values') return [`${type}/${name}`];
    const values = readText(file).matchAll(/<(?:string-)?(string|array|color|style) name="([^"]+)"/g);
    return [...values].map(([, valueType, valueName]) => `${valueType}/${valueName}`);
  });
}

function findMissing(references, definitions) {
  return references.filter((reference) => !definitions.includes(reference));
}

describe.each([WATCH, PHONE_MODULE])(
  '$name',
  ({ directory, sharedDirectories, capability, peerCapability }) => {
    const directories = [directory, ...sharedDirectories];
    const manifest = readText(`${directory}/src/main/AndroidManifest.xml`);
    const [namespace] = extractAll(readText(`${directory}/build.gradle`), /namespace = '(.+)'/g);
    const manifestClasses = extractAll(manifest, /android:name="(\.[\w.]+)"/g).map(
      (name) => namespace + name,
    );

    it('defines every class that its manifest names', () => {
      expect(findMissing(manifestClasses, listDeclarations([directory]))).toEqual([]);
    });

    it('declares every activity, service and receiver in its manifest', () => {
      const components = listDeclarations([directory]).filter((name) =>
        /\.[A-Z]\w*(Activity|Service|Receiver)$/.test(name),
      );

      expect(findMissing(components, manifestClasses)).toEqual([]);
    });

    it('defines every resource that its manifest and resources name', () => {
      const references = extractAll(readSources([directory], '.xml'), /[">]@(\w+\/[\w.]+)/g);

      expect(findMissing(references, listResources(directories))).toEqual([]);
    });

    it('advertises its capability', () => {
      expect(readText(`${directory}/src/main/res/values/wear.xml`)).toContain(`<item>${capability}</item>`);
    });

    it("looks up the other device's capability", () => {
      expect(extractAll(readSources(directories, '.kt'), /_CAPABILITY(?:: String)? = "(\w+)"/g)).toContain(
        peerCapability,
      );
    });
  },
);

describe('the watch app', () => {
  const directories = [WATCH.directory, ...WATCH.sharedDirectories];
  const manifest = readText('watch/app/src/main/AndroidManifest.xml');
  const kotlinSource = readSources([WATCH.directory], '.kt');

  it('defines every resource that its Kotlin source names', () => {
    const references = extractAll(kotlinSource, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/'));

    expect(findMissing(references, listResources(directories))).toEqual([]);
  });

  it('imports only project declarations that exist', () => {
    const imports = extractAll(kotlinSource, /^import (app\.hockeyshifttracker\.\S+)/gm);

    expect(findMissing(imports, [...listDeclarations(directories), 'app.hockeyshifttracker.wear.R'])).toEqual(
      [],
    );
  });

  it('declares every permission that the engine requests', () => {
    const requested = extractAll(readSources(['watch/engine'], '.kt'), /"(android\.permission\.[\w.]+)"/g);

    expect(findMissing(requested, extractAll(manifest, /<uses-permission android:name="(.+?)"/g))).toEqual(
      [],
    );
  });

  it('turns cloud backup off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('blocks the network permission', () => {
    expect(manifest).toContain('"android.permission.INTERNET" tools:node="remove"');
  });

  it.each(['coroutines', 'serialization'])('ships the version of kotlinx-%s that Maven tests', (library) => {
    const [testedVersion] = extractAll(
      readText('watch/pom.xml'),
      new RegExp(`<${library}.version>(.+)<`, 'g'),
    );
    const versions = extractAll(
      readText('watch/app/build.gradle'),
      new RegExp(`kotlinx-${library}.*:(.+)'`, 'g'),
    );

    expect(new Set(versions)).toEqual(new Set([testedVersion]));
  });

  it("draws its icons from the logo's paths", () => {
    const paths = extractAll(
      readText('watch/app/src/main/res/values/logo.xml'),
      /translatable="false">(.+)</g,
    );

    expect(paths).toEqual(extractAll(readText('assets/logo.svg'), / d="(.+?)"/g));
  });
});

describe("the phone's native module", () => {
  const typings = readText('modules/wear-data-layer/index.ts');
  const kotlinSource = readSources([PHONE_MODULE.directory], '.kt');

  it('defines the class that autolinking registers', () => {
    const config = JSON.parse(readText('modules/wear-data-layer/expo-module.config.json'));

    expect(findMissing(config.android.modules, listDeclarations([PHONE_MODULE.directory]))).toEqual([]);
  });

  it('has the name that index.ts requires', () => {
    expect(extractAll(kotlinSource, /\bName\("(\w+)"/g)).toEqual(extractAll(typings, /Module>\('(\w+)'/g));
  });

  it('defines the functions that index.ts declares', () => {
    expect(extractAll(kotlinSource, /Function[^(\n]*\("(\w+)"/g)).toEqual(
      extractAll(typings, /^ {2}(\w+)\(/gm),
    );
  });

  it('defines the events that index.ts declares', () => {
    const eventNames = extractAll(typings, /^ {2}(\w+): \(\) => void/gm);

    expect(findMissing(eventNames, extractAll(kotlinSource, /const val \w+ = "(\w+)"/g))).toEqual([]);
  });
});
