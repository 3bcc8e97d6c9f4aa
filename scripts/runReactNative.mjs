import {spawnSync} from 'node:child_process';

/** Returns the output of a React Native CLI command, and exits if it fails. */
export function runReactNative(...commandArguments) {
  const {status, stdout} = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...commandArguments],
    {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
  );
  if (status !== 0) {
    console.error(stdout);
    process.exit(1);
  }
  return stdout;
}
