// Builds both release bundles into build/bundles and compiles them to bytecode.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {runReactNative} from './runReactNative.mjs';

const HERMESC_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function findDevModules(sourceMapPath) {
  const {sections} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => source.startsWith(`dev${path.sep}`));
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  // Like Gradle and Xcode, this leaves minification to hermesc.
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  );
  const devModules = findDevModules(`${bundlePath}.map`);
  assert(
    devModules.length === 0,
    `The ${platform} release bundle includes ${devModules.join(', ')}.`,
  );
  // As in Gradle, -output-source-map moves debug information out of the bytecode.
  execFileSync(
    HERMESC_PATH,
    [
      '-O',
      '-w',
      '-output-source-map',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} JavaScript, ${formatFileSize(bytecodePath)} Hermes bytecode`,
  );
}
