// Checks the Android and iOS bundles that `npm run test:bundles` has exported.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { describe, it } from 'node:test';

const MAX_BYTECODE_BYTES = 7_000_000;

const resolveExportPath = (path) => new URL(`../mobile/dist/${path}`, import.meta.url);
const readJson = (path) => JSON.parse(readFileSync(resolveExportPath(path), 'utf8'));

for (const platform of ['android', 'ios']) {
  describe(`${platform} bundle`, () => {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);

    it('holds the app and nothing from dev/ or the tests', () => {
      const projectSources = sources.filter((source) => !source.includes('node_modules/'));
      assert.ok(projectSources.some((source) => source.endsWith('src/App.tsx')));
      assert.deepEqual(
        projectSources.filter((source) => /(^|\/)(dev|tests)\//.test(source)),
        [],
      );
    });

    it('has at most 7 MB of bytecode', (context) => {
      const { size } = statSync(resolveExportPath(bundle));
      context.diagnostic(`${size} bytes`);
      assert.ok(size <= MAX_BYTECODE_BYTES, `size is ${size} bytes`);
    });
  });
}
