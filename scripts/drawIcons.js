// Draws the app's icons, which are committed. Run it after changing them.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#233E55';
const AMBER = '#F7B32B';

// A tag with its hole and barcode cut out, on Android's 108-unit icon grid.
const outline =
  'M41 39H77a4 4 0 0 1 4 4V65a4 4 0 0 1 -4 4H41L28.5 56.5a3.5 3.5 0 0 1 0 -5Z';
const hole = 'M36 54a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0Z';
const bars = [
  [49, 3.5],
  [54.5, 1.5],
  [58, 1.5],
  [62, 4],
  [68, 1.5],
  [72, 3],
].map(([x, width]) => `M${x} 45h${width}v18h-${width}Z`);
const tag = [outline, hole, ...bars].join('');

const square = cornerRadius =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72" width="1024" height="1024">
  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${NAVY}"/>
  <path d="${tag}" fill="${AMBER}" fill-rule="evenodd" transform="rotate(45 54 54) translate(-2)"/>
</svg>`);

const inProject = path => fileURLToPath(new URL(`../${path}`, import.meta.url));
const resources = 'android/app/src/main/res';
const sizes = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

for (const [density, size] of Object.entries(sizes)) {
  await sharp(square(14))
    .resize(size)
    .toFile(inProject(`${resources}/mipmap-${density}/ic_launcher.png`));
}

await writeFile(
  inProject(`${resources}/drawable/ic_launcher_tag.xml`),
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:rotation="45" android:pivotX="54" android:pivotY="54">
        <group android:translateX="-2">
            <path android:fillColor="${AMBER}" android:fillType="evenOdd" android:pathData="${tag}" />
        </group>
    </group>
</vector>
`,
);

await writeFile(inProject('web/icon.svg'), square(16));

// The App Store refuses an icon that has an alpha channel.
await sharp(square(0))
  .removeAlpha()
  .toFile(
    inProject(
      'ios/MovingInventory/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );
