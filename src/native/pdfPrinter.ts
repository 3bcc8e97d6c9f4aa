import {readFile} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import {PDF_PAGE, type PdfPrinter} from '@/shared/services/PdfPrinter';

import {removeTemporaryFile} from './temporaryFiles';

export const pdfPrinter: PdfPrinter = {
  async printHtml(html) {
    const {filePath} = await generatePDF({
      html,
      width: PDF_PAGE.width,
      height: PDF_PAGE.height,
      // Only iOS reads these three. Android follows the page's CSS.
      padding: PDF_PAGE.margin,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    try {
      const base64 = await readFile(filePath, 'base64');
      return {base64, mimeType: 'application/pdf', extension: 'pdf'};
    } finally {
      await removeTemporaryFile(filePath);
    }
  },
};
