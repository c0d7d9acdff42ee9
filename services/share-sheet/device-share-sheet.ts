import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { toShareResult, type ShareSheet } from './share-sheet';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

export const deviceShareSheet: ShareSheet = {
  shareText: ({ title, text }) =>
    toShareResult(Share.share({ title, message: text }, { dialogTitle: title, subject: title })),
  shareFile: ({ title, uri, format }) => toShareResult(shareAsync(uri, { ...FILE_TYPES[format], dialogTitle: title })),
};
