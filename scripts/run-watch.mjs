// Usage: node scripts/run-watch.mjs MAIN_CLASS [ARGUMENT...]
// Runs a main class of watch/dev in the caller's directory, after compiling if the sources changed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { fileURLToPath } from 'node:url';

const watchDirectory = fileURLToPath(new URL('../watch', import.meta.url));
const targetDirectory = path.join(watchDirectory, 'dev', 'target');
const sourceHashFile = path.join(targetDirectory, 'source-hash.txt');
const moduleNames = ['engine', 'ui', 'dev', 'testing'];

/** @returns {string} A hash of the checkout's location and of every input of the compilation. */
function calculateSourceHash() {
  const inputs = moduleNames.flatMap((name) => [`${name}/pom.xml`, `${name}/src/main`]);
  const hash = createHash('sha256');
  for (const input of ['pom.xml', ...inputs]) {
    for (const file of listFiles(path.join(watchDirectory, input))) {
      hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

/**
 * @param {string} fileOrDirectory
 * @returns {string[]}
 */
function listFiles(fileOrDirectory) {
  if (!existsSync(fileOrDirectory)) return [];
  if (fileOrDirectory.endsWith('.xml')) return [fileOrDirectory];
  return readdirSync(fileOrDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/**
 * Exits with the command's status if it fails.
 * @param {string} command
 * @param {string[]} commandArguments
 * @param {import('node:child_process').SpawnSyncOptions} options
 * @returns {void}
 */
function runCommand(command, commandArguments, options) {
  const { error, status } = spawnSync(command, commandArguments, options);
  if (error) console.error(`Cannot run ${command} (JDK 17 and Maven must be on PATH): ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/** @returns {void} */
function compileIfStale() {
  const sourceHash = calculateSourceHash();
  if (existsSync(sourceHashFile) && readFileSync(sourceHashFile, 'utf8') === sourceHash) return;
  console.error('Compiling the watch sources…');
  rmSync(sourceHashFile, { force: true });
  runCommand('mvn', ['--batch-mode', '--quiet', '--projects', 'dev', '--also-make', 'process-classes'], {
    cwd: watchDirectory,
    // Maven's output goes to stderr, so that stdout holds only the program's output.
    stdio: ['ignore', process.stderr, process.stderr],
    // On Windows, mvn is a batch file.
    shell: process.platform === 'win32',
  });
  writeFileSync(sourceHashFile, sourceHash);
}

compileIfStale();
const dependencies = readFileSync(path.join(targetDirectory, 'classpath.txt'), 'utf8');
const classPath = [path.join(targetDirectory, 'classes'), dependencies].join(path.delimiter);
const properties = ['-Dfile.encoding=UTF-8', `-Dproject.directory=${path.dirname(watchDirectory)}`];
runCommand('java', [...properties, '-classpath', classPath, ...process.argv.slice(2)], {
  // npm runs scripts in the project root and stores the caller's directory in INIT_CWD.
  cwd: process.env.INIT_CWD,
  stdio: 'inherit',
});
