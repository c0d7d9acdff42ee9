import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { toFileName, toShareResult, type SharedText } from '../share-sheet/share-sheet';
import type { PickedText, TextFiles } from './text-files';

async function writeAndShareFile({ title, text }: SharedText): Promise<void> {
  const file = new File(Paths.cache, toFileName(title, 'txt'));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text', dialogTitle: title });
}

async function pickAndReadFile(maxBytes: number): Promise<PickedText> {
  const { result: file } = await File.pickFileAsync();
  if (!file) return { status: 'cancelled' };
  return file.size > maxBytes ? { status: 'tooLarge' } : { status: 'picked', text: await file.text() };
}

export const deviceTextFiles: TextFiles = {
  shareFile: (content) => toShareResult(writeAndShareFile(content)),
  pickFile: (maxBytes) => pickAndReadFile(maxBytes).catch(() => ({ status: 'failed' })),
};
