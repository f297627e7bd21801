// The system's share sheet. Files go through the cache folder, which is the
// only private one that Android shares from.

import RNFS from 'react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import { wellFormed } from '../wellFormed';
import { printToPdf } from './printToPdf';
import type { ShareService } from './types';

function cachePath(name: string): string {
  return `${RNFS.CachesDirectoryPath}/${name}`;
}

async function openSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

function shareCached(name: string, type: string): Promise<void> {
  return openSheet({
    url: `file://${cachePath(encodeURIComponent(name))}`,
    type,
  });
}

async function cachePdf(name: string, html: string): Promise<void> {
  const printed = await printToPdf(html);
  const path = cachePath(name);
  // iOS will not move a file onto an earlier export.
  if (await RNFS.exists(path)) await RNFS.unlink(path);
  await RNFS.moveFile(printed, path);
}

export function createPhoneShare(): ShareService {
  let lastPrint = Promise.resolve();

  return {
    message: message => openSheet({ message }),
    async file({ name, mimeType, text }) {
      await RNFS.writeFile(cachePath(name), wellFormed(text), 'utf8');
      await shareCached(name, mimeType);
    },
    async pdf(name, html) {
      const print = (): Promise<void> => cachePdf(name, html);
      lastPrint = lastPrint.then(print, print);
      await lastPrint;
      await shareCached(name, 'application/pdf');
    },
  };
}
