import path from 'node:path';
import {PNG} from 'pngjs';
import {
  listIosFiles,
  readIosBytes,
  readIosPlist,
  readIosText,
} from './iosFiles';

const CATALOGS = [
  'Linelight/Images.xcassets',
  'LinelightWatch/Assets.xcassets',
];
const FONT_PATHS = listIosFiles('../assets/fonts');
const POSTSCRIPT_NAME_ID = 6;

/** Reads the UTF-16 record of the OpenType `name` table. */
function readPostScriptName(font: Buffer): string | undefined {
  const tableOffset = font.readUInt32BE(font.indexOf('name') + 8);
  const recordCount = font.readUInt16BE(tableOffset + 2);
  const stringsOffset = tableOffset + font.readUInt16BE(tableOffset + 4);
  for (let index = 0; index < recordCount; index++) {
    const record = font.subarray(tableOffset + 6 + index * 12);
    const isWindowsRecord = record.readUInt16BE(0) === 3;
    if (isWindowsRecord && record.readUInt16BE(6) === POSTSCRIPT_NAME_ID) {
      const start = stringsOffset + record.readUInt16BE(10);
      const bytes = font.subarray(start, start + record.readUInt16BE(8));
      return Buffer.from(bytes).swap16().toString('utf16le');
    }
  }
  return undefined;
}

// App Store Connect rejects an icon with an alpha channel.
test.each(CATALOGS)('the icon in %s is 1024 pixels and opaque', catalog => {
  const {width, height, alpha} = PNG.sync.read(
    readIosBytes(`${catalog}/AppIcon.appiconset/AppIcon.png`),
  );

  expect({width, height, alpha}).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});

test.each(
  CATALOGS.flatMap(catalog => listIosFiles(catalog, /\.(appicon|image)set$/)),
)('%s lists exactly its image files', imageSet => {
  const {images}: {images: {filename: string}[]} = JSON.parse(
    readIosText(`${imageSet}/Contents.json`),
  );

  expect(images.map(image => `${imageSet}/${image.filename}`)).toEqual(
    listIosFiles(imageSet, /\.png$/),
  );
});

test("the launch screen's colour and image are in the asset catalog", () => {
  const {UIColorName, UIImageName} = readIosPlist('Linelight/Info.plist')
    .UILaunchScreen as Record<string, string>;

  expect(listIosFiles('Linelight/Images.xcassets')).toEqual(
    expect.arrayContaining([
      `Linelight/Images.xcassets/${UIColorName}.colorset`,
      `Linelight/Images.xcassets/${UIImageName}.imageset`,
    ]),
  );
});

test('the phone app registers every font', () => {
  expect(readIosPlist('Linelight/Info.plist').UIAppFonts).toEqual(
    FONT_PATHS.map(fontPath => path.basename(fontPath)),
  );
});

// fontFamily is the PostScript name on iOS and the file name on Android.
test.each(FONT_PATHS)('%s is named after its PostScript name', fontPath => {
  expect(readPostScriptName(readIosBytes(fontPath))).toBe(
    path.basename(fontPath, '.ttf'),
  );
});
