// Draws the app's icon, and writes it in each form that browsers, iOS and Android ask for.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import range from 'lodash-es/range';
import sharp from 'sharp';
import { pointAt } from '../src/components/arcPath';
import { bandColors, colors } from '../src/components/theme';
import { REPOSITORY } from './tools';

// The mark is drawn around (0, 0), within a radius of 100.
const TRAIL_WIDTH = 17;
const TRAIL_STEPS = 24;
const HUB_RADIUS = 11;
// The lowest band has the widest turn. Each rotor is at its own phase, clockwise from the front.
const ROTORS = [
  { color: bandColors[1], radius: 91.5, phaseDeg: 48, trailDeg: 300 },
  { color: bandColors[2], radius: 70, phaseDeg: 138, trailDeg: 295 },
  { color: bandColors[3], radius: 48.5, phaseDeg: 228, trailDeg: 290 },
  { color: bandColors[4], radius: 27, phaseDeg: 318, trailDeg: 280 },
];

// Half the side of each canvas, which sets how much of it the mark fills.
const TILE = 128;
const MASKABLE = 148;
const ANDROID_ADAPTIVE = 194;
const MARK_ONLY = 100;

const IOS_IMAGES = 'ios/Gyrefold/Images.xcassets';

/** A round head, and a trail that thins to nothing behind it. */
function trailPath({ radius, phaseDeg, trailDeg }: (typeof ROTORS)[number]): string {
  const arcTo = (side: 1 | -1) => (step: number) => {
    const share = step / TRAIL_STEPS;
    const edge = radius + (side * TRAIL_WIDTH * Math.sin((share * Math.PI) / 2)) / 2;
    const end = pointAt(edge, phaseDeg - trailDeg * (1 - share));
    return `A${edge.toFixed(0)} ${edge.toFixed(0)} 0 0 ${side === 1 ? 1 : 0} ${end}`;
  };
  const headRadius = TRAIL_WIDTH / 2;
  return [
    `M${pointAt(radius, phaseDeg - trailDeg)}`,
    ...range(1, TRAIL_STEPS + 1).map(arcTo(1)),
    `A${headRadius} ${headRadius} 0 0 1 ${pointAt(radius - headRadius, phaseDeg)}`,
    ...range(TRAIL_STEPS - 1, -1).map(arcTo(-1)),
    'Z',
  ].join('');
}

const halfHub = (angleDeg: number) => `A${HUB_RADIUS} ${HUB_RADIUS} 0 0 1 ${pointAt(HUB_RADIUS, angleDeg)}`;
const SHAPES = [
  ...ROTORS.map((rotor) => ({ color: rotor.color, path: trailPath(rotor) })),
  { color: colors.text, path: `M${pointAt(HUB_RADIUS, 0)}${halfHub(180)}${halfHub(0)}Z` },
];

/** A null corner leaves the ground out. */
function svg(half: number, cornerRadius: number | null): string {
  const box = `x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-half} ${-half} ${2 * half} ${2 * half}">`,
    ...(cornerRadius === null ? [] : [`  <rect ${box} rx="${cornerRadius}" fill="${colors.ground}"/>`]),
    ...SHAPES.map(({ color, path }) => `  <path fill="${color}" d="${path}"/>`),
    '</svg>\n',
  ].join('\n');
}

function vectorDrawable(half: number, sideDp: number): string {
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `  android:width="${sideDp}dp" android:height="${sideDp}dp"`,
    `  android:viewportWidth="${2 * half}" android:viewportHeight="${2 * half}">`,
    `  <group android:translateX="${half}" android:translateY="${half}">`,
    ...SHAPES.map(
      ({ color, path }) => `    <path android:fillColor="${color}" android:pathData="${path}" />`,
    ),
    '  </group>',
    '</vector>\n',
  ].join('\n');
}

const raster = (drawing: string, sidePx: number) => sharp(Buffer.from(drawing)).resize(sidePx).png();
// Apple rounds the corners itself, and refuses an icon that has an alpha channel.
const opaque = (half: number, sidePx: number) => raster(svg(half, 0), sidePx).removeAlpha().toBuffer();

async function buildIcons(): Promise<void> {
  const roundedTile = svg(TILE, 56);
  const files = {
    'assets/icon/icon.svg': roundedTile,
    'assets/icon/icon-180.png': await opaque(TILE, 180),
    'assets/icon/icon-192.png': await raster(roundedTile, 192).toBuffer(),
    'assets/icon/icon-512.png': await raster(roundedTile, 512).toBuffer(),
    'assets/icon/maskable-512.png': await opaque(MASKABLE, 512),
    [`${IOS_IMAGES}/AppIcon.appiconset/icon-1024.png`]: await opaque(TILE, 1024),
    [`${IOS_IMAGES}/LaunchMark.imageset/mark@2x.png`]: await raster(svg(MARK_ONLY, null), 240).toBuffer(),
    [`${IOS_IMAGES}/LaunchMark.imageset/mark@3x.png`]: await raster(svg(MARK_ONLY, null), 360).toBuffer(),
    'android/app/src/main/res/drawable/ic_launcher_foreground.xml': vectorDrawable(ANDROID_ADAPTIVE, 108),
    'android/app/src/main/res/drawable/ic_notification.xml': vectorDrawable(MARK_ONLY, 24),
  };
  for (const [path, contents] of Object.entries(files)) {
    mkdirSync(dirname(join(REPOSITORY, path)), { recursive: true });
    writeFileSync(join(REPOSITORY, path), contents);
  }
}

void buildIcons();
