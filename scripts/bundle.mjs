// Builds each platform's release bundle, rejects development modules and compiles it with Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

const FORBIDDEN_MODULE_PATTERN =
  /^(dev|test|e2e)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMES_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${
  HERMES_DIRECTORIES[process.platform]
}/hermesc`;

const runCommand = (command, args) =>
  execFileSync(command, args, { stdio: 'inherit' });

for (const platform of ['ios', 'android']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/main.jsbundle`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenModules = sources
    .map(source => relative('.', source))
    .filter(source => FORBIDDEN_MODULE_PATTERN.test(source));
  if (forbiddenModules.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules: ${forbiddenModules.join(
        ', ',
      )}`,
    );
  }

  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`${platform}: compiled ${sources.length} modules with Hermes`);
}
