import {
  CachesDirectoryPath,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

// On Android, react-native-share serves files from the cache directory only.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export interface TemporaryFile {
  path: string;
  /** The percent-encoded `file://` URI of `path`. */
  uri: string;
}

export async function writeTemporaryFile(
  fileName: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<TemporaryFile> {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(path, content, encoding);
  return {
    path,
    uri: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  };
}

/** Never rejects: `path` may not exist, and the system also clears its caches. */
export async function removeTemporaryFile(path: string): Promise<void> {
  await unlink(path).catch(() => {});
}

export function removeAllTemporaryFiles(): Promise<void> {
  return removeTemporaryFile(EXPORT_DIRECTORY);
}
