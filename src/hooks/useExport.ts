// Writes the history in one of three formats and hands it to the share sheet.

import { useState } from 'react';
import { useEngine } from '../context/EngineContext';
import { useServices } from '../context/ServicesContext';
import { historyReport } from '../domain/export/report';
import { historyCsv, historyJson } from '../domain/export/rows';
import { dateFromDay, localDay } from '../domain/time';
import { PRINT_COLORS } from '../theme/print';

export type ExportFormat = 'csv' | 'json' | 'pdf';

const TEXT_FORMATS = {
  csv: { mimeType: 'text/csv', write: historyCsv },
  json: { mimeType: 'application/json', write: historyJson },
};

interface Exporter {
  status: 'idle' | 'busy' | 'failed';
  start: (format: ExportFormat) => void;
}

export function useExport(): Exporter {
  const engine = useEngine();
  const { clock, share } = useServices();
  const [status, setStatus] = useState<Exporter['status']>('idle');

  async function send(format: ExportFormat): Promise<void> {
    // Lets the spinner appear before a long history holds up the thread.
    await new Promise(requestAnimationFrame);
    const { isPro, history, zone } = engine.getView();
    if (!isPro) return;

    const today = dateFromDay(localDay(clock.now(), zone));
    const name = `doorcue-history-${today}.${format}`;
    if (format === 'pdf') {
      const html = historyReport(
        history.results,
        zone.uses24Hour,
        PRINT_COLORS
      );
      return share.pdf(name, html);
    }
    const { mimeType, write } = TEXT_FORMATS[format];
    return share.file({ name, mimeType, text: write(history.results) });
  }

  function start(format: ExportFormat): void {
    setStatus('busy');
    send(format).then(
      () => setStatus('idle'),
      () => setStatus('failed')
    );
  }

  return { status, start };
}
