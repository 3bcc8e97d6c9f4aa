// Runs the native build steps that need no SDK: autolinking and codegen.
import assert from 'node:assert/strict';
import {
  globSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';

import {runReactNative} from './runReactNative.mjs';

function readPackageJson(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

const nativeLibraries = Object.keys(readPackageJson('.').dependencies)
  .filter(name => name !== 'react-native')
  .filter(name => globSync(`node_modules/${name}/*.podspec`).length > 0)
  .map(name => readPackageJson(`node_modules/${name}`));
const specNames = nativeLibraries.flatMap(
  ({codegenConfig}) => codegenConfig?.name ?? [],
);
const autolinkingJson = runReactNative('config');
const {project, dependencies} = JSON.parse(autolinkingJson);

for (const platform of ['android', 'ios']) {
  assert(project[platform], `Autolinking found no ${platform} project.`);
  for (const {name} of nativeLibraries) {
    assert(
      dependencies[name]?.platforms[platform],
      `${name} is not autolinked on ${platform}.`,
    );
  }

  // Codegen reads the linked libraries from this path in its output directory.
  const outputDirectory = `build/codegen/${platform}`;
  const autolinkingDirectory = `${outputDirectory}/build/generated/autolinking`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(autolinkingDirectory, {recursive: true});
  writeFileSync(`${autolinkingDirectory}/autolinking.json`, autolinkingJson);
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  );
  for (const specName of specNames) {
    assert(
      globSync(`${outputDirectory}/**/${specName}*`).length > 0,
      `Codegen wrote nothing for ${specName} on ${platform}.`,
    );
  }
  rmSync(outputDirectory, {recursive: true});

  console.log(
    `${platform}: ${nativeLibraries.length} libraries autolinked, ${specNames.length} specs generated`,
  );
}
