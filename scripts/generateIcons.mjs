// Renders the app icons and splash logo of both platforms from brandArtwork.ts.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import {
  APP_ICON_DESIGNS,
  BRAND_MARK_SVG,
  createAppIconSvg,
  createSvg,
  drawBackground,
  drawMark,
  VIEW_BOXES,
} from '../src/shared/theme/brandArtwork.ts';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_CATALOG = 'ios/Aisleway/Images.xcassets';
const WHITE_MARK = drawMark({
  route: '#FFF',
  leftShelf: '#FFF',
  rightShelf: '#FFF',
});
/** Puts a 96 dp mark in the middle of Android's 288 dp splash canvas. */
const ANDROID_SPLASH_VIEW_BOX = '-18 -18 144 144';

function writeOutput(filePath, content) {
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, content);
}

function rasterizeSvg(svg, sizePx) {
  return sharp(Buffer.from(svg)).resize(sizePx).png({compressionLevel: 9});
}

async function writeAndroidImage(resourceType, name, svg, sizeDp) {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    writeOutput(
      `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
      await rasterizeSvg(svg, sizeDp * scale).toBuffer(),
    );
  }
}

async function writeAndroidLayer(name, elements) {
  await writeAndroidImage(
    'mipmap',
    name,
    createSvg(VIEW_BOXES.adaptiveLayer, elements),
    108,
  );
}

async function writeAndroidIcon(name, design) {
  // Android 7 has no adaptive icons and applies no mask.
  const roundSvg = createSvg(
    VIEW_BOXES.icon,
    `<clipPath id="mask"><circle cx="54" cy="54" r="35"/></clipPath>
    <g clip-path="url(#mask)">${drawBackground(design)}${drawMark(design)}</g>`,
  );
  await writeAndroidImage('mipmap', name, roundSvg, 48);
  await writeAndroidLayer(`${name}_background`, drawBackground(design));
  await writeAndroidLayer(`${name}_foreground`, drawMark(design));
  writeOutput(
    `${ANDROID_RESOURCES}/mipmap-anydpi-v26/${name}.xml`,
    `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/${name}_background" />
    <foreground android:drawable="@mipmap/${name}_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>\n`,
  );
}

async function writeIosAsset(setName, image, attributes) {
  const contents = {
    images: [{filename: 'image.png', idiom: 'universal', ...attributes}],
    info: {author: 'xcode', version: 1},
  };
  writeOutput(`${IOS_CATALOG}/${setName}/image.png`, await image.toBuffer());
  writeOutput(
    `${IOS_CATALOG}/${setName}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

for (const [iconId, design] of Object.entries(APP_ICON_DESIGNS)) {
  const alternateName = iconId[0].toUpperCase() + iconId.slice(1);
  await writeAndroidIcon(`ic_launcher_${iconId}`, design);
  await writeIosAsset(
    `${iconId === 'default' ? 'AppIcon' : alternateName}.appiconset`,
    // The App Store rejects an icon with an alpha channel.
    rasterizeSvg(createAppIconSvg(design), 1024).removeAlpha(),
    {platform: 'ios', size: '1024x1024'},
  );
}
await writeAndroidLayer('ic_launcher_monochrome', WHITE_MARK);
await writeAndroidImage(
  'drawable',
  'ic_notification',
  createSvg(VIEW_BOXES.mark, WHITE_MARK),
  24,
);
await writeAndroidImage(
  'drawable',
  'splash_logo',
  createSvg(ANDROID_SPLASH_VIEW_BOX, drawMark(APP_ICON_DESIGNS.default)),
  288,
);
await writeIosAsset(
  'SplashLogo.imageset',
  rasterizeSvg(BRAND_MARK_SVG, 96 * 3),
  {scale: '3x'},
);
