// Prints a page to a temporary A4 PDF, with react-native-html-to-pdf.

import { generatePDF } from 'react-native-html-to-pdf';
import { SECOND } from '../../domain/time';

const PAPER = {
  // A4, in points.
  width: 595,
  height: 842,
  // eslint-disable-next-line no-restricted-syntax -- Paper has no theme. The library's own is beige.
  bgColor: '#FFFFFF',
};

/** On iOS the library never answers for a page that fails to load. */
const TIME_LIMIT = 60 * SECOND;

/** Gives the file's path. The library can print only one page at a time. */
export function printToPdf(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The PDF took too long to print.')),
      TIME_LIMIT
    );
    generatePDF({ html, ...PAPER })
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}
