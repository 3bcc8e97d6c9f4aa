// Path separators, characters that file systems reserve, control characters,
// unpaired surrogates, and the direction overrides that can disguise an extension.
const UNSAFE_CHARACTERS =
  /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** At 4 bytes a code point, the name stays under the usual limit of 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;

/** Returns one path segment that keeps as much of `title` as is safe. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...safeTitle].slice(0, MAX_CODE_POINT_COUNT).join('');
  return `${baseName.trim()}.${extension}`;
}
