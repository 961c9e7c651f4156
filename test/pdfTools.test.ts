import { extractPageTexts, printPdf } from './pdfTools';

test('prints HTML without running its scripts', async () => {
  const pdfBytes = await printPdf(
    '<p>Statement</p><script>document.write("Script")</script>',
  );
  expect(await extractPageTexts(pdfBytes)).toEqual(['Statement']);
});
