// The share adapter, through the share, file and PDF libraries' own JavaScript.

import type { ShareService } from '../../../src/services/share/types';
import { boot, createAdapter, EMITTER, settle } from './platform';

function openShare() {
  const files = new Map<string, string>();
  const dismissed = { success: false, message: 'CANCELED' };
  const open = jest.fn().mockResolvedValue(dismissed);
  const convert = jest.fn(async ({ html }: { html: string }) => {
    files.set('/tmp/print.pdf', html);
    return { filePath: '/tmp/print.pdf', numberOfPages: '1' };
  });
  boot('ios', {
    HtmlToPdf: { convert },
    RNShare: { getConstants: () => ({}), open },
    RNFSManager: {
      ...EMITTER,
      RNFSCachesDirectoryPath: '/cache',
      writeFile: async (path: string, base64: string) =>
        files.set(path, Buffer.from(base64, 'base64').toString()),
      exists: async (path: string) => files.has(path),
      async unlink(path: string) {
        if (!files.delete(path)) throw new Error('No such file');
      },
      async moveFile(from: string, to: string) {
        if (files.has(to)) throw new Error('An item with that name exists');
        files.set(to, files.get(from)!).delete(from);
      },
    },
  });
  return {
    share: createAdapter<ShareService>('share/phoneShare'),
    files,
    open,
    convert,
  };
}

afterEach(() => jest.useRealTimers());

it('shares a message, and takes a dismissed sheet as no error', async () => {
  const { share, open } = openShare();
  await share.message('There by 09:00');

  expect(open.mock.lastCall).toMatchObject([{ message: 'There by 09:00' }]);
});

it('shares text as a UTF-8 file in the cache, even with half an emoji in it', async () => {
  const { share, files, open } = openShare();
  await share.file({
    name: 'My trips.csv',
    mimeType: 'text/csv',
    text: '\ufeffCafé,東京,🏠\ud83c',
  });

  expect(files.get('/cache/My trips.csv')).toBe('\ufeffCafé,東京,🏠');
  expect(open.mock.lastCall).toMatchObject([
    { urls: ['file:///cache/My%20trips.csv'], type: 'text/csv' },
  ]);
});

it('prints on white A4, under the name given, over an earlier export', async () => {
  const { share, files, open, convert } = openShare();
  await share.pdf('trips.pdf', 'January');
  await share.pdf('trips.pdf', 'February');

  expect(convert).toHaveBeenLastCalledWith({
    html: 'February',
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
  });
  expect([...files]).toEqual([['/cache/trips.pdf', 'February']]);
  expect(open.mock.lastCall).toMatchObject([
    { urls: ['file:///cache/trips.pdf'], type: 'application/pdf' },
  ]);
});

it('prints one page at a time, and gives up on one that never comes', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const { share, files, convert } = openShare();
  convert.mockReturnValueOnce(new Promise(() => {}));
  const stuck = share.pdf('trips.pdf', 'January');
  const next = share.pdf('trips.pdf', 'February');
  await settle();
  expect(convert).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(60_000);
  await expect(stuck).rejects.toThrow('too long');
  await next;
  expect(files.get('/cache/trips.pdf')).toBe('February');
});
