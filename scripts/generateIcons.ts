import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import {
  LOGO_BACKGROUND_COLOR,
  LOGO_SHAPES,
  LOGO_SIZE,
} from '../src/components/common/logoDrawing';

interface Icon {
  path: string;
  sizePx: number;
  /** The mark's share of the image's side. */
  markScale: number;
  background?: 'square' | 'circle';
  tintColor?: string;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Ridgetine/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ICONS: Icon[] = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    sizePx: 1024,
    markScale: 0.76,
    background: 'square',
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
    sizePx: 160 * scale,
    markScale: 1,
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]): Icon[] => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      sizePx: 48 * scale,
      markScale: 0.72,
      background: 'circle',
    },
    {
      // Launchers crop an adaptive icon to as little as its central 66 of 108 dp.
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePx: 108 * scale,
      markScale: 0.52,
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      sizePx: 24 * scale,
      markScale: 1,
      tintColor: '#FFFFFF',
    },
  ]),
];

function drawSvg({ sizePx, markScale, background, tintColor }: Icon): string {
  const offset = (LOGO_SIZE * (1 - markScale)) / 2;
  const paths = LOGO_SHAPES.map(({ path, color, strokeWidth }) => {
    const paint = tintColor ?? color;
    return strokeWidth
      ? `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`
      : `<path d="${path}" fill="${paint}"/>`;
  });
  const circle = `<circle cx="50%" cy="50%" r="50%" fill="${LOGO_BACKGROUND_COLOR}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
    ${background === 'circle' ? circle : ''}
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${paths.join('')}</g>
  </svg>`;
}

async function writeIcon(icon: Icon): Promise<void> {
  await mkdir(dirname(icon.path), { recursive: true });
  await sharp(Buffer.from(drawSvg(icon)))
    // The App Store rejects an icon that has an alpha channel.
    .flatten(icon.background === 'square' && { background: LOGO_BACKGROUND_COLOR })
    .toFile(icon.path);
}

void Promise.all(ICONS.map(writeIcon));
