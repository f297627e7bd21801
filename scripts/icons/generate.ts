// `npm run icons`: turns the SVG marks and the palettes into the app's own
// drawings and both platforms' icon files. Commit what it writes.

import { writeAndroidIcons } from './android';
import { writeAppMarks } from './app';
import { writeIosIcons } from './ios';
import { readMarks } from './readMarks';

async function generate(): Promise<void> {
  const marks = readMarks();
  await writeAppMarks(marks);
  writeAndroidIcons(marks);
  await writeIosIcons(marks);
}

generate().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
