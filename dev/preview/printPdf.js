const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const MARGIN = '14mm';

/**
 * Prints self-contained HTML on A4, with scripts and the network disabled.
 * @param {string} html
 * @returns {Promise<Uint8Array>}
 */
async function printPdf(html) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      format: 'A4',
      margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

module.exports = { printPdf };
