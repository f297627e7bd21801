// Plays a recording of drive times from a file, or says what is wrong with it.

import { useState, type ReactElement } from 'react';
import { phone } from '../previewPhone';
import { act } from '../usePhone';
import { playFromNow, readTrafficFile } from './trafficFile';

const MAX_BYTES = 2_000_000;

async function play(file: File): Promise<void> {
  if (file.size > MAX_BYTES) throw new Error('Choose a file of at most 2 MB.');
  const recording = readTrafficFile(await file.text());
  phone.routing.traffic = playFromNow(recording, phone.now, phone.clock.zone());
}

export default function TrafficFileInput(): ReactElement {
  const [problem, setProblem] = useState<string | null>(null);

  function handleFile(input: HTMLInputElement): void {
    const file = input.files?.[0];
    // Cleared, so that the same file can be chosen again once it is corrected.
    input.value = '';
    setProblem(null);
    if (file) act(() => play(file)).catch(error => setProblem(error.message));
  }

  return (
    <>
      <label
        className="button"
        title="A CSV file with the columns time,travelSec"
      >
        Load a file
        <input
          type="file"
          accept=".csv,.tsv,.txt"
          onChange={({ target }) => handleFile(target)}
        />
      </label>
      {problem && <p role="alert">{problem}</p>}
    </>
  );
}
