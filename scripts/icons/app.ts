// Writes the marks as a module that the app draws from.

import { format, resolveConfig } from 'prettier';
import type { Mark } from '../../src/assets/types';
import { GENERATED_NOTICE, writeOutput } from './output';

const FILE = 'src/assets/marks.generated.ts';

export async function writeAppMarks(marks: Mark[]): Promise<void> {
  const source = `// The shapes of the SVG files in ./marks.
    // ${GENERATED_NOTICE}

    import type { Mark } from './types';

    export const MARKS: readonly [Mark, ...Mark[]] = ${JSON.stringify(marks)};`;
  const style = await resolveConfig(FILE);
  writeOutput(FILE, await format(source, { ...style, filepath: FILE }));
}
