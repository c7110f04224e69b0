import {existsSync} from 'node:fs';
import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {
  IOS_DIRECTORY,
  listIosFiles,
  readIosPlist,
  readIosText,
} from './iosFiles';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  mainGroup?: string;
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dependencies?: string[];
  target?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  baseConfigurationReference?: string;
  buildSettings?: Record<string, unknown>;
}

const TARGET_NAMES = ['Linelight', 'LinelightWatch'];

const projectText = readIosText('Linelight.xcodeproj/project.pbxproj');
const project = parse(projectText);
const objects = project.objects as Record<string, ProjectObject>;
const root = getObject(project.rootObject);

function getObject(id: string | undefined): ProjectObject {
  const object = objects[id ?? ''];
  if (!object) {
    throw new Error(`project.pbxproj has no object with id ${id}.`);
  }
  return object;
}

function findByName(candidates: ProjectObject[], name: string): ProjectObject {
  const object = candidates.find(candidate => candidate.name === name);
  if (!object) {
    throw new Error(`project.pbxproj has no object with name ${name}.`);
  }
  return object;
}

function getTarget(name: string): ProjectObject {
  const targets = Object.values(objects).filter(
    object => object.isa === 'PBXNativeTarget',
  );
  return findByName(targets, name);
}

/** Pairs each file below `node` with its path relative to ios/. */
function resolveFiles(
  node: ProjectObject,
  parentPath: string,
): [ProjectObject, string][] {
  const nodePath = path.posix.join(parentPath, node.path ?? '');
  return node.children
    ? node.children.flatMap(id => resolveFiles(getObject(id), nodePath))
    : [[node, nodePath]];
}

const filePaths = new Map(resolveFiles(getObject(root.mainGroup), ''));

function getPhases(targetName: string): ProjectObject[] {
  return (getTarget(targetName).buildPhases ?? []).map(getObject);
}

function getPhaseFiles(targetName: string, phaseIsa: string): string[] {
  return getPhases(targetName)
    .filter(phase => phase.isa === phaseIsa)
    .flatMap(phase => phase.files ?? [])
    .map(id => filePaths.get(getObject(getObject(id).fileRef)) ?? id)
    .sort();
}

function getConfiguration(owner: ProjectObject, name: string): ProjectObject {
  const ids = getObject(owner.buildConfigurationList).buildConfigurations ?? [];
  return findByName(ids.map(getObject), name);
}

test('every object id in the project is defined', () => {
  const ids = projectText.match(/\b[0-9A-F]{24}\b/g) ?? [];

  expect([...new Set(ids)].sort()).toEqual(Object.keys(objects).sort());
});

test('every file reference exists, except those that pod install writes', () => {
  const missingPaths = [...filePaths]
    .filter(([file]) => file.sourceTree === '<group>')
    .map(([, filePath]) => filePath)
    .filter(filePath => !filePath.startsWith('Pods/'))
    .filter(filePath => !existsSync(path.join(IOS_DIRECTORY, filePath)));

  expect(missingPaths).toEqual([]);
});

describe.each(TARGET_NAMES)('target %s', targetName => {
  test('has a reference to every file in its directory', () => {
    expect([...filePaths.values()]).toEqual(
      expect.arrayContaining(listIosFiles(targetName)),
    );
  });

  test('compiles exactly the sources in its directory', () => {
    expect(getPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listIosFiles(targetName, /\.(swift|mm)$/),
    );
  });

  test('bundles its asset catalog and privacy manifest', () => {
    expect(getPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(
        listIosFiles(targetName, /\.(xcassets|xcprivacy)$/),
      ),
    );
  });

  test('bundles exactly the fonts that its Info.plist registers', () => {
    const fontNames = getPhaseFiles(targetName, 'PBXResourcesBuildPhase')
      .filter(filePath => filePath.endsWith('.ttf'))
      .map(filePath => path.basename(filePath));

    expect(fontNames).toEqual(
      readIosPlist(`${targetName}/Info.plist`).UIAppFonts,
    );
  });

  test('has a shared scheme that refers to no other target', () => {
    const scheme = readIosText(
      `Linelight.xcodeproj/xcshareddata/xcschemes/${targetName}.xcscheme`,
    );

    const ids = new Set(scheme.match(/(?<=BlueprintIdentifier = ")\w+/g));

    expect([...ids].map(id => getObject(id).name)).toEqual([targetName]);
  });
});

describe.each(['Debug', 'Release'])('configuration %s', name => {
  test('builds the phone app for iPhone and iPad', () => {
    expect(
      getConfiguration(getTarget('Linelight'), name).buildSettings,
    ).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'app.linelight',
      INFOPLIST_FILE: 'Linelight/Info.plist',
      TARGETED_DEVICE_FAMILY: '1,2',
    });
  });

  test("builds the watch app for watchOS, under the phone app's identifier", () => {
    expect(
      getConfiguration(getTarget('LinelightWatch'), name).buildSettings,
    ).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'app.linelight.watchkitapp',
      INFOPLIST_FILE: 'LinelightWatch/Info.plist',
      SDKROOT: 'watchos',
      SKIP_INSTALL: 'YES',
    });
  });

  test('is based on Shared.xcconfig', () => {
    const {baseConfigurationReference} = getConfiguration(root, name);

    expect(getObject(baseConfigurationReference).path).toBe('Shared.xcconfig');
  });
});

test('the signing team comes from the environment', () => {
  expect(readIosText('Shared.xcconfig')).toContain(
    'DEVELOPMENT_TEAM = $(LINELIGHT_APPLE_TEAM_ID)',
  );
});

test('no target overrides the shared signing team or version', () => {
  expect(projectText).not.toMatch(
    /DEVELOPMENT_TEAM|MARKETING_VERSION|CURRENT_PROJECT_VERSION/,
  );
});

test('the phone app depends on the watch app', () => {
  const dependencyNames = getTarget('Linelight').dependencies?.map(
    id => getObject(getObject(id).target).name,
  );

  expect(dependencyNames).toEqual(['LinelightWatch']);
});

test('the phone app embeds the watch app in its Watch directory', () => {
  expect(getPhaseFiles('Linelight', 'PBXCopyFilesBuildPhase')).toEqual([
    'LinelightWatch.app',
  ]);
  expect(
    findByName(getPhases('Linelight'), 'Embed Watch Content'),
  ).toMatchObject({
    dstPath: '$(CONTENTS_FOLDER_PATH)/Watch',
    dstSubfolderSpec: 16,
  });
});

// In the other order, Xcode reports a dependency cycle.
test('the watch app is embedded before the JavaScript is bundled', () => {
  const phaseNames = getPhases('Linelight')
    .map(phase => phase.name ?? '')
    .filter(name => /^(Embed|Bundle)/.test(name));

  expect(phaseNames).toEqual([
    'Embed Watch Content',
    'Bundle React Native code and images',
  ]);
});
