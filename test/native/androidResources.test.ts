import path from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import {
  GRADLE_MODULES,
  findInManifest,
  listSourceFiles,
  readAndroidText,
} from './androidFiles';

const XML_REFERENCE = /@(\w+)\/(\w+)/g;
const KOTLIN_REFERENCE = /\bR\.(\w+)\.(\w+)/g;
const VALUE_DEFINITION =
  /<(?:string-)?(array|color|string|style) name="(\w+)"/g;

/** Returns "type/name" for each match of `pattern`. */
function listMatches(filePaths: string[], pattern: RegExp): string[] {
  return filePaths
    .flatMap(filePath => [...readAndroidText(filePath).matchAll(pattern)])
    .map(([, type, name]) => `${type}/${name}`);
}

function listDefinitions(module: string): string[] {
  return listSourceFiles(module, '.xml').flatMap(filePath => {
    const type = /\/res\/([a-z]+)/.exec(filePath)?.[1];
    if (type === 'values') {
      return listMatches([filePath], VALUE_DEFINITION);
    }
    return type ? [`${type}/${path.basename(filePath, '.xml')}`] : [];
  });
}

function listXmlReferences(module: string): string[] {
  return listMatches(listSourceFiles(module, '.xml'), XML_REFERENCE);
}

function listKotlinReferences(module: string): string[] {
  return listMatches(listSourceFiles(module, '.kt'), KOTLIN_REFERENCE);
}

test.each(GRADLE_MODULES.flatMap(module => listSourceFiles(module, '.xml')))(
  '%s is well-formed',
  filePath => {
    expect(XMLValidator.validate(readAndroidText(filePath))).toBe(true);
  },
);

test.each(['app', 'wear'])(
  'the resources that :%s defines are exactly those that it refers to',
  module => {
    const definitions = [module, 'common'].flatMap(listDefinitions);

    const references = [
      ...[module, 'common'].flatMap(listXmlReferences),
      ...listKotlinReferences(module),
    ];

    expect(definitions).toContain('mipmap/ic_launcher');
    expect(new Set(references)).toEqual(new Set(definitions));
  },
);

test('the R class of :wear, which omits :common, has every reference', () => {
  expect(listDefinitions('wear')).toEqual(
    expect.arrayContaining(listKotlinReferences('wear')),
  );
});

test.each([
  ['app', 'application', 'app/linelight'],
  ['app', 'application/activity', 'app/linelight'],
  ['wear', 'application/activity', 'app/linelight/wear'],
])('the class of :%s %s exists', (module, tagPath, packagePath) => {
  const [element] = findInManifest(module, tagPath);
  const className = String(element?.['android:name']).slice(1);

  expect(
    readAndroidText(`${module}/src/main/java/${packagePath}/${className}.kt`),
  ).toContain(`class ${className} :`);
});

test('the launcher icon has the colours of assets/icon.svg', () => {
  const listColors = (...filePaths: string[]) =>
    new Set(
      filePaths
        .map(readAndroidText)
        .join()
        .match(/#[0-9A-F]{6}/g),
    );

  expect(
    listColors(
      'common/src/main/res/drawable/ic_launcher_background.xml',
      'common/src/main/res/drawable/ic_launcher_foreground.xml',
      'common/src/main/res/values/colors.xml',
    ),
  ).toEqual(listColors('../assets/icon.svg'));
});
