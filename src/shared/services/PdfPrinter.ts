import type {FileContent} from './Sharing';

/** A4, in points. */
export const PDF_PAGE = {width: 595, height: 842, margin: 36} as const;

export interface PdfPrinter {
  /** Scripts in `html` run, so the caller must escape all user text. */
  printHtml(html: string): Promise<FileContent>;
}
