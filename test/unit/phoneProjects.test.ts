// Static checks of ios/ and android/, which cannot be compiled without the vendors' SDKs.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import { codegenConfig, version } from '../../package.json';

const readText = (path) => readFileSync(path, 'utf8');
const findMatches = (path, pattern) => [...readText(path).matchAll(pattern)].map(([, match]) => match).sort();
const projectFiles = execFileSync('git', ['ls-files', 'android', 'ios'], { encoding: 'utf8' })
  .trim()
  .split('\n');

test('no signing key is committed', () => {
  expect(projectFiles.filter((path) => /\.(keystore|jks|p12|mobileprovision)$/.test(path))).toEqual([]);
});

test.each(
  projectFiles.filter((path) => /\.(xml|plist|xcprivacy|entitlements|storyboard|xcscheme)$/.test(path)),
)('%s is well-formed XML', (path) => expect(XMLValidator.validate(readText(path))).toBe(true));

describe('Android', () => {
  const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/gyrefold';
  const JNI_SOURCE = 'android/app/src/main/jni/shell/AndroidShell.cpp';
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
  const readManifest = (variant) =>
    parser.parse(readText(`android/app/src/${variant}/AndroidManifest.xml`)).manifest;

  test('the release build has no INTERNET permission', () => {
    const name = 'android.permission.INTERNET';
    expect(readManifest('main')['uses-permission']).not.toContainEqual({ name });
    expect(readManifest('release')['uses-permission']).toEqual({ name, node: 'remove' });
  });

  test('cloud backup is disabled', () => {
    expect(readManifest('main').application.allowBackup).toBe('false');
  });

  test('every external Kotlin function has a JNI implementation', () => {
    const declared = findMatches(`${KOTLIN_DIRECTORY}/NativeShell.kt`, /external fun (\w+)/g);
    expect(declared).toContain('createShell');
    expect(findMatches(JNI_SOURCE, /Java_app_gyrefold_NativeShell_(\w+)/g)).toEqual(declared);
  });

  test('every method that JNI looks up exists in Kotlin', () => {
    const lookedUp = findMatches(JNI_SOURCE, /GetMethodID\(\w+, "(\w+)"/g);
    expect(lookedUp).toContain('beginPlayback');
    expect(findMatches(`${KOTLIN_DIRECTORY}/AudioSession.kt`, /@Keep\s+fun (\w+)/g)).toEqual(lookedUp);
  });
});

describe('iOS', () => {
  const { objects } = parseXcodeProject(readText('ios/Gyrefold.xcodeproj/project.pbxproj'));
  const findObjects = (isa) => Object.values(objects).filter((object) => object.isa === isa);
  const listPhaseFiles = (isa) =>
    findObjects(isa).flatMap(({ files }) => files.map((id) => objects[objects[id].fileRef].path));
  const readPlist = (name) => parsePlist(readText(`ios/Gyrefold/${name}`));

  test('the project compiles every source file', () => {
    const sources = readdirSync('ios/Gyrefold').filter((name) => /\.(swift|mm)$/.test(name));
    expect(listPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(sources.map((name) => `Gyrefold/${name}`));
    expect(sources).toContain(`${codegenConfig.ios.modulesProvider.NativeGyrefold}.mm`);
  });

  test('every resource exists, and they include each registered font', () => {
    const resources = listPhaseFiles('PBXResourcesBuildPhase');
    const fonts = readPlist('Info.plist').UIAppFonts.map((name) => `../assets/fonts/${name}`);
    expect(resources.filter((path) => !existsSync(`ios/${path}`))).toEqual([]);
    expect(resources).toEqual(expect.arrayContaining([...fonts, 'Gyrefold/PrivacyInfo.xcprivacy']));
  });

  test('the app embeds the engine and the AUv3', () => {
    expect(listPhaseFiles('PBXCopyFilesBuildPhase').sort()).toEqual([
      'Gyrefold.appex',
      'GyrefoldShell.framework',
    ]);
  });

  // iOS rejects an extension whose version differs from the app's, and CMake gives it package.json's.
  test("the app's version is that of package.json", () => {
    const versions = findMatches(
      'ios/Gyrefold.xcodeproj/project.pbxproj',
      /(?:MARKETING|PROJECT)_VERSION = (.*);/g,
    );
    expect(new Set(versions)).toEqual(new Set([version]));
  });

  test.each(['ios/Shell/IosShell.mm', 'plugin/CMakeLists.txt', 'plugin/view/InterfaceView.cpp'])(
    '%s uses the App Group of the entitlements',
    (path) => {
      const [appGroup] = readPlist('Gyrefold.entitlements')['com.apple.security.application-groups'];
      expect(new Set(findMatches(path, /\b(group(?:\.\w+){2,})/g))).toEqual(new Set([appGroup]));
    },
  );

  test('the privacy manifest declares no collection and no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});
