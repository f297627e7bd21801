// Downloads what the app exports. A page cannot make a PDF, so that export comes
// as the HTML which the phone prints.

import type { ShareService, TextFile } from '../../src/services/share/types';

function download({ name, mimeType, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function withDownloads(share: ShareService): ShareService {
  return {
    message: text => share.message(text),
    file(file) {
      download(file);
      return share.file(file);
    },
    pdf(name, html) {
      download({ name: `${name}.html`, mimeType: 'text/html', text: html });
      return share.pdf(name, html);
    },
  };
}
