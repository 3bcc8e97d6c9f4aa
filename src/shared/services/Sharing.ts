/** Every method resolves, without an error, when the user cancels. */
export interface Sharing {
  shareText(content: {title: string; message: string}): Promise<void>;
}
