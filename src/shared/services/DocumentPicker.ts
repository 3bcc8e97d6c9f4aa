export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export type PickedTextFile =
  {status: 'picked'; text: string} | {status: 'cancelled' | 'tooLarge'};

/** The system's file dialogs. Each method rejects when a read or write fails. */
export interface DocumentPicker {
  pickTextFile(maxByteCount: number): Promise<PickedTextFile>;
  saveTextFile(file: TextFile): Promise<'saved' | 'cancelled'>;
}
