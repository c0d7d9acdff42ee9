import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { PAPER_POINTS } from '@/lib/export';

import { toFileName, toShareResult, type SharedImage, type SharedPdf, type ShareSheet } from './share-sheet';

async function printAndSharePdf({ title, html }: SharedPdf): Promise<void> {
  const { width, height, margin } = PAPER_POINTS;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Only iOS reads `margins`. `textZoom` keeps Android's font size setting out of the page.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const file = new File(Paths.cache, toFileName(title, 'pdf'));
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}

async function captureAndShareImage({ title, view }: SharedImage): Promise<void> {
  // Without `useRenderInContext`, iOS can return a blank image for a view that is larger than the screen.
  const base64 = await captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });
  const file = new File(Paths.cache, toFileName(title, 'png'));
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}

export const deviceShareSheet: ShareSheet = {
  hasNativeMargins: Platform.OS === 'ios',
  shareText: ({ title, text }) =>
    toShareResult(Share.share({ title, message: text }, { dialogTitle: title, subject: title })),
  sharePdf: (content) => toShareResult(printAndSharePdf(content)),
  shareImage: (content) => toShareResult(captureAndShareImage(content)),
};
