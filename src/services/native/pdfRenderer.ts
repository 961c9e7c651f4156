import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import type { PdfRenderer } from '../types';
import { fileSystem } from './fileSystem';
import { convertUriToPath } from './paths';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** 14 mm. */
const MARGIN_POINTS = 40;
// Android's print task has no load-failure handler, so it may never settle.
const PRINT_TIMEOUT_MS = 120_000;

function buildPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'android') {
    // Android ignores `margins`, and applies the system font scale unless
    // `textZoom` is set.
    return {
      ...A4_SIZE_POINTS,
      html: `${html}<style>@page { margin: ${MARGIN_POINTS}pt; }</style>`,
      textZoom: 100,
    };
  }
  return {
    ...A4_SIZE_POINTS,
    html,
    margins: {
      top: MARGIN_POINTS,
      right: MARGIN_POINTS,
      bottom: MARGIN_POINTS,
      left: MARGIN_POINTS,
    },
  };
}

function rejectOnTimeout<Result>(printJob: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`),
      );
    }, PRINT_TIMEOUT_MS);
    printJob.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function printToPath(html: string, outputPath: string): Promise<void> {
  const { uri } = await rejectOnTimeout(
    printToFileAsync(buildPrintOptions(html)),
  );
  await fileSystem.deleteFile(outputPath);
  await fileSystem.moveFile(convertUriToPath(uri), outputPath);
}

function readFontBase64(fontName: string): Promise<string> {
  const assetPath = `fonts/${fontName}.ttf`;
  return Platform.OS === 'android'
    ? readFileAssets(assetPath, 'base64')
    : readFile(`${MainBundlePath}/${assetPath}`, 'base64');
}

export function createPdfRenderer(): PdfRenderer {
  // Concurrent print jobs are reported to hang, so each waits for the previous one.
  let previousJob: Promise<unknown> = Promise.resolve();

  return {
    renderPdf(html, outputPath) {
      const job = previousJob.then(() => printToPath(html, outputPath));
      previousJob = Promise.allSettled([job]);
      return job;
    },
    readFontBase64,
  };
}
