// Renders the launcher icons, notification icon and launch logos of both platforms from src/assets.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

interface Icon {
  /** SVG elements in a 100 by 100 view box. */
  artwork: string;
  /** The edges of the image and of the artwork centered in it, in density-independent units. */
  canvasSize: number;
  artworkSize: number;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Yardlight/Images.xcassets';
const IOS_SCALES = [2, 3];

async function readArtwork(fileName: string): Promise<string> {
  const svg = await readFile(`src/assets/${fileName}`, 'utf8');
  return svg.replace(/<\/?svg[^>]*>/g, '');
}

function renderIcon({ artwork, canvasSize, artworkSize }: Icon, scale: number) {
  const offset = (canvasSize - artworkSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvasSize} ${canvasSize}"
    width="${canvasSize * scale}" height="${canvasSize * scale}">
    <g transform="translate(${offset} ${offset}) scale(${artworkSize / 100})">${artwork}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function writeIcon(filePath: string, icon: Icon, scale: number): Promise<void> {
  await mkdir(dirname(filePath), { recursive: true });
  await renderIcon(icon, scale).toFile(filePath);
}

const square = await readArtwork('app-icon.svg');
const monochrome = await readArtwork('app-icon-monochrome.svg');
const round = `<clipPath id="round"><circle cx="50" cy="50" r="49"/></clipPath>
  <g clip-path="url(#round)">${square}</g>
  <circle cx="50" cy="50" r="48.5" fill="none" stroke="#047857" stroke-width="3"/>`;

// Android specifies each of these sizes.
const androidIcons: [resourceType: string, name: string, icon: Icon][] = [
  ['mipmap', 'ic_launcher', { artwork: round, canvasSize: 48, artworkSize: 44 }],
  ['mipmap', 'ic_launcher_foreground', { artwork: square, canvasSize: 108, artworkSize: 72 }],
  ['mipmap', 'ic_launcher_monochrome', { artwork: monochrome, canvasSize: 108, artworkSize: 48 }],
  ['drawable', 'ic_notification', { artwork: monochrome, canvasSize: 24, artworkSize: 22 }],
  ['drawable', 'launch_logo', { artwork: round, canvasSize: 288, artworkSize: 160 }],
];
for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [resourceType, name, icon] of androidIcons) {
    await writeIcon(`${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`, icon, scale);
  }
}

for (const scale of IOS_SCALES) {
  const icon = { artwork: round, canvasSize: 160, artworkSize: 160 };
  await writeIcon(`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`, icon, scale);
}
// App Store Connect rejects an icon with an alpha channel.
await renderIcon({ artwork: square, canvasSize: 1024, artworkSize: 1024 }, 1)
  .removeAlpha()
  .toFile(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
