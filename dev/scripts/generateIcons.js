// Renders the app icons and launch images from src/assets/logo.svg.
// Requires rsvg-convert and ImageMagick. Run: node dev/scripts/generateIcons.js
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Goldcrest/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const BACKGROUND_COLOR = '#0B4A41';
const LOGO_SIZE = 120;
const EYE_COLOR = '#17322C';
const WING_PATH_PATTERN = /<path d="M55 58[^>]*>/;

const logo = readFileSync(
  path.join(PROJECT_DIRECTORY, 'src/assets/logo.svg'),
  'utf8',
).replace(/<\/?svg[^>]*>/g, '');

// Android tints these images and uses only their alpha channel, so the eye and wing are cut out.
function createSilhouette() {
  const mask = logo
    .replace(/#[0-9a-f]{3,6}/gi, color =>
      color === EYE_COLOR ? 'black' : 'white',
    )
    .replace(WING_PATH_PATTERN, wing => wing.replace('white', 'black'));
  return `<mask id="logo">${mask}</mask>
    <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white" mask="url(#logo)"/>`;
}

/** Writes a square PNG in which `artwork` takes `logoScale` of the edge. */
function renderImage(
  outputPath,
  { pixelSize, logoScale, artwork = logo, background = '', isOpaque = false },
) {
  const offset = (LOGO_SIZE * (1 - logoScale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
    ${background}<g transform="translate(${offset} ${offset}) scale(${logoScale})">${artwork}</g></svg>`;
  const png = execFileSync('rsvg-convert', ['--width', String(pixelSize)], {
    input: svg,
  });
  const absolutePath = path.join(PROJECT_DIRECTORY, outputPath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  // The App Store rejects an icon that has an alpha channel.
  const format = isOpaque ? 'PNG24' : 'PNG32';
  execFileSync('convert', ['png:-', '-strip', `${format}:${absolutePath}`], {
    input: png,
  });
}

function renderAndroidImages(densityName, density) {
  const silhouette = createSilhouette();
  const mipmapDirectory = `${ANDROID_DIRECTORY}/mipmap-${densityName}`;
  const drawableDirectory = `${ANDROID_DIRECTORY}/drawable-${densityName}`;
  // A launcher may crop an adaptive icon to the central 66 dp circle of its 108 dp.
  const adaptiveLayer = { pixelSize: 108 * density, logoScale: 0.5 };

  renderImage(`${mipmapDirectory}/ic_launcher.png`, {
    pixelSize: 48 * density,
    logoScale: 0.68,
    background: `<circle cx="50%" cy="50%" r="46%" fill="${BACKGROUND_COLOR}"/>`,
  });
  renderImage(`${mipmapDirectory}/ic_launcher_foreground.png`, adaptiveLayer);
  renderImage(`${mipmapDirectory}/ic_launcher_monochrome.png`, {
    ...adaptiveLayer,
    artwork: silhouette,
  });
  renderImage(`${drawableDirectory}/ic_notification.png`, {
    pixelSize: 24 * density,
    logoScale: 0.96,
    artwork: silhouette,
  });
  renderImage(`${drawableDirectory}/launch_logo.png`, {
    pixelSize: 288 * density,
    logoScale: 0.48,
  });
}

function renderIosImages() {
  const appIcon = { pixelSize: 1024, logoScale: 0.72 };
  renderImage(`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, {
    ...appIcon,
    background: `<rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>`,
    isOpaque: true,
  });
  // iOS supplies the background of the dark icon.
  renderImage(`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon-dark.png`, appIcon);
  for (const scale of [2, 3]) {
    renderImage(
      `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      { pixelSize: 140 * scale, logoScale: 1 },
    );
  }
}

for (const [densityName, density] of Object.entries(ANDROID_DENSITIES)) {
  renderAndroidImages(densityName, density);
}
renderIosImages();
