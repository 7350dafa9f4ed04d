import { readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  findCaptures,
  findProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const infoPlist = readProjectFile('ios/Glowstring/Info.plist');
const privacyManifest = readProjectFile('ios/Glowstring/PrivacyInfo.xcprivacy');
const moduleSources = findProjectFiles('native/ios', /\.mm$/)
  .map(readProjectFile)
  .join('\n');

describe('privacy', () => {
  test('Info.plist has no usage description', () => {
    expect(findCaptures(infoPlist, /(\w+UsageDescription)/g)).toEqual([]);
  });

  test('the privacy manifest declares no collected data', () => {
    expect(privacyManifest).toMatch(
      /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });

  test('the privacy manifest declares no tracking', () => {
    expect(privacyManifest).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });
});

test('the only audio session category ignores the silent switch', () => {
  expect(findCaptures(moduleSources, /AVAudioSessionCategory(\w+)/g)).toEqual([
    'Playback',
  ]);
});

test('an iPhone supports portrait and both landscape orientations', () => {
  const [orientations] = findCaptures(
    infoPlist,
    /<key>UISupportedInterfaceOrientations<\/key>(.*?)<\/array>/gs,
  );

  expect(findCaptures(orientations, /UIInterfaceOrientation(\w+)/g)).toEqual([
    'Portrait',
    'LandscapeLeft',
    'LandscapeRight',
  ]);
});

// Both are looked up by name at run time, so a rename still compiles.
describe('classes named in configuration', () => {
  test.each(Object.values(codegenConfig.ios.modulesProvider))(
    'the module provider %s exists',
    className => {
      expect(findCaptures(moduleSources, /@implementation (\w+)/g)).toContain(
        className,
      );
    },
  );

  test('the scene delegate exists', () => {
    const [className] = findCaptures(
      infoPlist,
      /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
    );

    expect(readProjectFile(`ios/Glowstring/${className}.swift`)).toContain(
      `class ${className}:`,
    );
  });
});

test.each(findProjectFiles('ios/Glowstring', /\.swift$/))(
  'the Xcode project compiles %s',
  filePath => {
    expect(
      readProjectFile('ios/Glowstring.xcodeproj/project.pbxproj'),
    ).toContain(`/* ${path.basename(filePath)} in Sources */,`);
  },
);

test('the App Store icon has no alpha channel', () => {
  const colorTypeOffset = 25;
  const rgbColorType = 2;
  const png = readFileSync(
    resolveProjectPath(
      'ios/Glowstring/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );

  expect(png[colorTypeOffset]).toBe(rgbColorType);
});
