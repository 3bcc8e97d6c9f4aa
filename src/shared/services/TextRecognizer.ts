import type {Rect} from '@/shared/lib/geometry';

export interface RecognizedLine {
  text: string;
  /** In pixels of the image. */
  rect: Rect;
}

export interface TextRecognizer {
  /** Resolves with the image's lines, in no particular order. */
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
