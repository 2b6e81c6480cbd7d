// Makes the glyphs and icons in ../assets. They are committed, so that building the product needs no font tool.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import fontnik from 'fontnik';
import sharp from 'sharp';
import { FONTS, ICONS, type Palette, PALETTES } from '../src';

const ASSETS = fileURLToPath(new URL('../assets', import.meta.url));
const packageFile = (name: string, file: string): string =>
  join(dirname(createRequire(import.meta.url).resolve(`${name}/package.json`)), file);
const fontFile = (file: string): string => packageFile('@expo-google-fonts/source-sans-3', file);

const FACES = {
  [FONTS.regular]: '400Regular',
  [FONTS.italic]: '400Regular_Italic',
  [FONTS.bold]: '600SemiBold',
};
/** Latin with its extensions, Greek, Cyrillic, Vietnamese and punctuation. MapLibre draws CJK from the device's fonts. */
const RANGE_STARTS = [0, 256, 512, 768, 1024, 7680, 8192];

async function makeGlyphs(): Promise<void> {
  for (const [name, face] of Object.entries(FACES)) {
    const font = await readFile(fontFile(`${face}/SourceSans3_${face}.ttf`));
    await mkdir(join(ASSETS, 'glyphs', name), { recursive: true });
    for (const start of RANGE_STARTS) {
      await writeFile(
        join(ASSETS, 'glyphs', name, `${start}-${start + 255}.pbf`),
        await promisify(fontnik.range)({ font, start, end: start + 255 }),
      );
    }
  }
  await copyFile(fontFile('LICENSE_FONT'), join(ASSETS, 'glyphs/LICENSE.txt'));
}

const CELL_PX = 28;

interface Sprite {
  name: string;
  sizePx: number;
  svg: string;
}

async function spritesOf(theme: string, palette: Palette): Promise<Sprite[]> {
  const arrow = `<path d="M4 2.5 8 6 4 9.5" fill="none" stroke="${palette.routeCasing}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
  const sprites: Sprite[] = [{ name: `${theme}-arrow`, sizePx: 12, svg: arrow }];
  for (const [icon, maki] of Object.entries(ICONS)) {
    const shape = /<svg[^>]*>([^]*)<\/svg>/.exec(
      await readFile(packageFile('@mapbox/maki', `icons/${maki}.svg`), 'utf8'),
    )![1]!;
    const ink = ['water', 'waterfall', 'lake', 'parking'].includes(icon)
      ? palette.waterText
      : icon === 'hut'
        ? palette.mountain
        : palette.mutedText;
    const halo = `<g stroke="${palette.halo}" stroke-width="3" stroke-linejoin="round">${shape}</g>`;
    const disc = `<circle cx="13" cy="13" r="11.5" fill="${palette.trail}" stroke="${palette.routeCasing}" stroke-width="2"/>`;
    sprites.push(
      {
        name: `${theme}-${icon}`,
        sizePx: 18,
        svg: `<g transform="translate(2.5 2.5) scale(.87)" fill="${ink}">${halo}${shape}</g>`,
      },
      {
        name: `${theme}-badge-${icon}`,
        sizePx: 26,
        svg: `${disc}<g transform="translate(6.5 6.2) scale(.87)" fill="${palette.onTrail}">${shape}</g>`,
      },
    );
  }
  return sprites;
}

async function makeSprites(): Promise<void> {
  const sprites = (
    await Promise.all(Object.entries(PALETTES).map(([theme, palette]) => spritesOf(theme, palette)))
  ).flat();
  const columns = Math.ceil(Math.sqrt(sprites.length));
  const placed = sprites.map((sprite, i) => ({
    ...sprite,
    x: (i % columns) * CELL_PX,
    y: Math.floor(i / columns) * CELL_PX,
  }));
  const sheet = placed.map(({ x, y, svg }) => `<g transform="translate(${x} ${y})">${svg}</g>`).join('');
  const sidePx = columns * CELL_PX;
  await mkdir(join(ASSETS, 'sprites'), { recursive: true });
  for (const ratio of [1, 2]) {
    const file = join(ASSETS, 'sprites', ratio === 1 ? 'icons' : 'icons@2x');
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx * ratio}" height="${sidePx * ratio}" viewBox="0 0 ${sidePx} ${sidePx}">${sheet}</svg>`;
    const index = placed.map(({ name, x, y, sizePx }) => [
      name,
      { x: x * ratio, y: y * ratio, width: sizePx * ratio, height: sizePx * ratio, pixelRatio: ratio },
    ]);
    await sharp(Buffer.from(svg)).toFile(`${file}.png`);
    await writeFile(`${file}.json`, JSON.stringify(Object.fromEntries(index)));
  }
  await copyFile(packageFile('@mapbox/maki', 'LICENSE.txt'), join(ASSETS, 'sprites/LICENSE.txt'));
}

await makeGlyphs();
await makeSprites();
