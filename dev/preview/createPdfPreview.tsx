import { useEffect, useEffectEvent, useRef, type ComponentType } from 'react';
import type * as PdfJs from 'unpdf/pdfjs';
import type { PdfPreviewProps } from '../../src/services/types';
import { getFile, type MemoryFiles } from '../services/memoryFile';

const PDF_JS_URL = '/vendor/pdfjs.js';
const RENDER_SCALE = 1.5;

async function renderPages(
  files: MemoryFiles,
  path: string,
): Promise<HTMLCanvasElement[]> {
  const data = getFile(files, path).read();
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ PDF_JS_URL);
  const pdf = await pdfJs.getDocument({ data }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

/** Draws on canvases because headless Chromium has no PDF viewer. */
export function createPdfPreview(
  files: MemoryFiles,
): ComponentType<PdfPreviewProps> {
  return function PdfPreview({ path, onLoad, onError }) {
    const containerRef = useRef<HTMLDivElement>(null);

    const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
      containerRef.current?.replaceChildren(...canvases);
      onLoad(canvases.length);
    });
    const reportError = useEffectEvent((error: unknown) => {
      console.error(error);
      onError();
    });

    useEffect(() => {
      let isCurrent = true;
      renderPages(files, path).then(
        canvases => isCurrent && showPages(canvases),
        error => isCurrent && reportError(error),
      );
      return () => {
        isCurrent = false;
      };
    }, [path]);

    return <div className="pdf-pages" ref={containerRef} />;
  };
}
