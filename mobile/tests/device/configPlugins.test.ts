import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withAndroidPrivacy from '../../plugins/withAndroidPrivacy';
import withIosPrivacy from '../../plugins/withIosPrivacy';

test('iOS disables the HTTP cache and backups before React Native starts', async () => {
  const templatePath = path.join(
    path.dirname(require.resolve('expo/package.json')),
    'template.tgz',
  );
  const contents = execFileSync(
    'tar',
    ['-xzOf', templatePath, 'package/ios/HelloWorld/AppDelegate.swift'],
    { encoding: 'utf8' },
  );

  const { modResults } = await withIosPrivacy({}).mods.ios.appDelegate({
    modRequest: {},
    modResults: { contents },
  });

  expect(modResults.contents).toMatch(
    /didFinishLaunching.*diskCapacity: 0.*isExcludedFromBackup = true.*startReactNative/s,
  );
});

test('Android excludes its storage from cloud backup and device transfer', async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'qapha-'));

  await withAndroidPrivacy({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });

  const rules = readFileSync(
    path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
    'utf8',
  );
  rmSync(platformProjectRoot, { recursive: true });
  for (const section of ['cloud-backup', 'device-transfer']) {
    for (const domain of ['file', 'database', 'sharedpref']) {
      expect(rules).toMatch(
        new RegExp(`<${section}>.*<exclude domain="${domain}" path="\\."/>.*</${section}>`, 's'),
      );
    }
  }
});
