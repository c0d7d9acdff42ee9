import { captureRef } from 'react-native-view-shot';

import {
  toFileName,
  toShareResult,
  type SharedImage,
  type SharedPdf,
  type ShareSheet,
} from '@/services/share-sheet/share-sheet';

async function downloadFile(url: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

async function openPrintDialog({ html }: SharedPdf): Promise<void> {
  const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  if (!printWindow) throw new Error('window.open returned null; allow pop-ups for the preview.');
  printWindow.onload = () => printWindow.print();
}

/** Captures a copy of `view`, because the browser build of view-shot applies the scale of the preview around it. */
async function downloadImage({ title, view }: SharedImage): Promise<void> {
  const element = view.current as unknown as HTMLElement;
  const copy = document.body.appendChild(element.cloneNode(true) as HTMLElement);
  Object.assign(copy.style, { position: 'absolute', top: '0', zIndex: '-1' });
  try {
    await downloadFile(await captureRef({ current: copy }, { result: 'data-uri' }), toFileName(title, 'png'));
  } finally {
    copy.remove();
  }
}

/** Desktop browsers have no share sheet, so the preview downloads text and images, and prints a PDF from a new tab. */
export const browserShareSheet: ShareSheet = {
  hasNativeMargins: false,
  shareText: ({ title, text }) =>
    toShareResult(downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, toFileName(title, 'txt'))),
  sharePdf: (content) => toShareResult(openPrintDialog(content)),
  shareImage: (content) => toShareResult(downloadImage(content)),
};
