import { copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareResult, ShareSheet } from '../types';
import { fileSystem } from './fileSystem';
import { convertPathToUri, getFileName } from './paths';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  if (success) {
    return 'shared';
  }
  // Android passes on the target's result code, and many targets report a cancellation after sending.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
}

// Android's file provider does not serve the documents directory. The copy
// stays until the next launch, because the recipient reads it asynchronously.
async function copyToCache(path: string): Promise<string> {
  const shareDirectory = `${fileSystem.temporaryDirectory}/share`;
  const copyPath = `${shareDirectory}/${getFileName(path)}`;
  await mkdir(shareDirectory);
  await copyFile(path, copyPath);
  return copyPath;
}

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const sharedPath =
      Platform.OS === 'android' ? await copyToCache(path) : path;
    return openShareSheet({
      url: convertPathToUri(sharedPath),
      type: mimeType,
    });
  },

  shareText: message => openShareSheet({ message }),
};
