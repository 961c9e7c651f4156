/** Defined by test/environment.js. */
declare const pdfTools: {
  /** Prints with Chromium. Accepted by createFakeServices as `printPdf`. */
  printPdf(html: string): Promise<Uint8Array>;
  extractPageTexts(pdfBytes: Uint8Array): Promise<string[]>;
};

export const { printPdf, extractPageTexts } = pdfTools;
