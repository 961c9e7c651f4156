const { chromium } = require('@playwright/test');
const { readFile } = require('node:fs/promises');
const { findChromium } = require('../dev/preview/findChromium');

// Runs in the browser page.
async function extractWithPdfJs({ pdfJsSource, data }) {
  const pdfJs = await import(
    URL.createObjectURL(new Blob([pdfJsSource], { type: 'text/javascript' }))
  );
  const pdf = await pdfJs.getDocument({ data }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    pageTexts.push(
      items.map(item => (item.hasEOL ? `${item.str}\n` : item.str)).join(''),
    );
  }
  return pageTexts;
}

/** Runs PDF.js in Chromium because it needs built-ins that Node 20 lacks. */
async function extractPageTexts(pdfBytes) {
  const pdfJsSource = await readFile(require.resolve('unpdf/pdfjs'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ offline: true });
    const data = new Uint8Array(pdfBytes);
    return await page.evaluate(extractWithPdfJs, { pdfJsSource, data });
  } finally {
    await browser.close();
  }
}

module.exports = { extractPageTexts };
