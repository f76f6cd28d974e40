import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { isSafeToUse } from '../mobile/src/api/serverAddress';
import { runExpo } from '../scripts/expo';
import { fromRoot } from '../scripts/paths';

// A copy, so that a developer's own ios/ and android/ folders are left alone.
const project = mkdtempSync(join(tmpdir(), 'paperless-native-'));
const generated = (path: string) =>
  readFileSync(join(project, path), 'utf8').replace(/>\s+</g, '><');

beforeAll(async () => {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'plugins', 'src/api']) {
    cpSync(fromRoot('mobile', path), join(project, path), { recursive: true });
  }
  symlinkSync(fromRoot('node_modules'), join(project, 'node_modules'), 'junction');
  await runExpo(['prebuild', project, '--no-install']);
}, 180_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

test('the iOS project is for iPads in landscape, with file sharing and the local network', () => {
  const plist = generated('ios/PaperlessMeeting/Info.plist');
  const enabled = ['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'];
  for (const key of [...enabled, 'UIRequiresFullScreen', 'NSAllowsLocalNetworking']) {
    expect(plist).toContain(`<key>${key}</key><true/>`);
  }
  expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  expect(plist).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  expect(plist).toContain('<string>paperless-meeting</string>');
  expect(plist).toContain('UIInterfaceOrientationLandscapeLeft');
  expect(plist).not.toContain('UIInterfaceOrientationPortrait');
  expect(plist.match(/\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
  expect(generated('ios/PaperlessMeeting/Supporting/ja.lproj/InfoPlist.strings')).toContain('会議');
  expect(generated('ios/PaperlessMeeting.xcodeproj/project.pbxproj')).toMatch(
    /TARGETED_DEVICE_FAMILY = "?2"?;/,
  );
});

test('an iPad allows plain HTTP to the local names that the app accepts, and to no others', () => {
  const exception =
    /<key>([\w.]+)<\/key><dict><key>NSIncludesSubdomains<\/key><true\/><key>NSExceptionAllowsInsecureHTTPLoads<\/key><true\/>/g;
  const allowed = [...generated('ios/PaperlessMeeting/Info.plist').matchAll(exception)].map(
    ([, domain]) => domain,
  );
  expect(allowed).toEqual(expect.arrayContaining(['lan', 'internal', 'home.arpa', 'test']));
  const accepted = [...allowed, 'org', 'arpa', 'plan'].filter((domain) =>
    isSafeToUse(`http://meet.${domain}:8080`),
  );
  expect(accepted).toEqual(allowed);
});

test('the Android project is for tablets in landscape, with no backup and no storage permission', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  for (const attribute of [
    'requiresSmallestWidthDp="600"',
    'allowBackup="false"',
    'dataExtractionRules="@xml/data_extraction_rules"',
    'usesCleartextTraffic="true"',
    'scheme="paperless-meeting"',
  ]) {
    expect(manifest).toContain(`android:${attribute}`);
  }
  expect(manifest).toMatch(/android:screenOrientation="(sensorL|l)andscape"/);
  const permissions = manifest.match(/<uses-permission [^>]+>/g)!;
  expect(permissions.filter((each) => !each.includes('tools:node="remove"'))).toEqual([
    '<uses-permission android:name="android.permission.INTERNET"/>',
  ]);
  expect(generated('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
    /<device-transfer>.*<exclude domain="database"/,
  );
  expect(generated('android/gradle.properties')).toContain('pickFirsts=**/libc++_shared.so');
});
