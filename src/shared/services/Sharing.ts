export interface FileContent {
  base64: string;
  mimeType: string;
  /** Without the dot. */
  extension: string;
}

/** Every method resolves, without an error, when the user cancels. */
export interface Sharing {
  shareText(content: {title: string; message: string}): Promise<void>;
  /** Names the file after `title`, which may be any text. */
  shareFile(content: {title: string; file: FileContent}): Promise<void>;
}
