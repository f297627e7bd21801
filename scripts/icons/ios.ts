// Writes the app icons and the launch screen's mark into the asset catalogue.

import sharp, { type Sharp } from 'sharp';
import { MARK_CANVAS, TILE_RADIUS, type Mark } from '../../src/assets/types';
import { PALETTES, type Palette } from '../../src/theme/palettes';
import { writeOutput } from './output';

const CATALOGUE = 'ios/Doorcue/Images.xcassets';
const ICON_PIXELS = 1024;
const LAUNCH_MARK_POINTS = 96;

function render(
  mark: Mark,
  palette: Palette,
  pixels: number,
  cornerRadius: number
): Sharp {
  const paths = mark.shapes.map(({ path, role, lineWidth }) =>
    lineWidth === null
      ? `<path d="${path}" fill="${palette[role]}"/>`
      : `<path d="${path}" stroke="${palette[role]}" stroke-width="${lineWidth}"/>`
  );
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
        viewBox="0 0 ${MARK_CANVAS} ${MARK_CANVAS}" fill="none" fill-rule="evenodd"
        stroke-linecap="round" stroke-linejoin="round">
        <rect width="100%" height="100%" rx="${cornerRadius}" fill="${palette.ground}"/>
        ${paths.join('')}
      </svg>`)
  );
}

function writeContents(folder: string, images: object[]): void {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeOutput(
    `${folder}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`
  );
}

async function writeIcon(
  name: string,
  mark: Mark,
  palette: Palette
): Promise<void> {
  const folder = `${CATALOGUE}/${name}.appiconset`;
  const filename = 'icon.png';
  // The App Store refuses transparency, and iOS rounds the corners itself.
  const image = render(mark, palette, ICON_PIXELS, 0)
    .removeAlpha()
    .png({ colours: 16, dither: 0, compressionLevel: 9 });
  writeOutput(`${folder}/${filename}`, await image.toBuffer());
  const size = `${ICON_PIXELS}x${ICON_PIXELS}`;
  writeContents(folder, [
    { filename, idiom: 'universal', platform: 'ios', size },
  ]);
}

async function writeLaunchMark(mark: Mark): Promise<void> {
  const folder = `${CATALOGUE}/LaunchMark.imageset`;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`;
    const pixels = LAUNCH_MARK_POINTS * scale;
    const image = render(mark, PALETTES[0], pixels, TILE_RADIUS).png({
      palette: true,
    });
    writeOutput(`${folder}/${filename}`, await image.toBuffer());
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeContents(folder, images);
}

export async function writeIosIcons(marks: [Mark, ...Mark[]]): Promise<void> {
  for (const [variant, mark] of marks.entries()) {
    for (const [index, palette] of PALETTES.entries()) {
      const isPrimary = variant === 0 && index === 0;
      const name = isPrimary ? 'AppIcon' : `AppIcon-${variant}-${index}`;
      await writeIcon(name, mark, palette);
    }
  }
  await writeLaunchMark(marks[0]);
}
