import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { ROOT } from './lib/commands.mjs';

const eslint = new ESLint({ cwd: ROOT });

async function brokenRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(message => message.ruleId);
}

// A path rule sees only imports that resolve, so each of these names a file that exists.
test.each([
  ['src/components/ui/x.tsx', '../../../App'],
  ['src/lib/x.ts', '@/navigation/routes'],
  ['src/platform/x.ts', '../../App'],
  ['src/screens/x.tsx', '../../server/src/cli/main'],
  ['server/src/x.ts', '@palace/theme'],
  ['server/src/x.ts', '@palace/scene/protocol'],
  ['packages/scene/src/x.ts', '@palace/theme'],
  ['packages/domain/src/x.ts', '@palace/locales'],
  ['packages/theme/src/x.ts', '../../../App'],
])('%s may not reach %s', async (file, source) => {
  for (const code of [`import '${source}';`, `export const load = () => import('${source}');`]) {
    expect(await brokenRules(file, code)).toEqual(['import/no-restricted-paths']);
  }
});

test.each([
  ['src/screens/x.tsx', 'react-native-keychain'],
  ['src/stores/x.ts', '@react-native-async-storage/async-storage'],
  ['src/components/x.tsx', 'three'],
  ['src/lib/x.ts', 'react'],
  ['src/lib/x.ts', 'react-native'],
  ['packages/scene/src/x.ts', 'react'],
])('%s may not use the library %s', async (file, source) => {
  expect(await brokenRules(file, `import '${source}';`)).toEqual(['no-restricted-imports']);
});

test.each([
  ['src/platform/x.ts', 'react-native-keychain'],
  ['src/components/x.tsx', 'react-native-svg'],
  ['src/lib/x.ts', '@palace/domain'],
  ['server/src/x.ts', '@palace/locales'],
  ['packages/scene/src/x.ts', 'three'],
])('%s may import %s', async (file, source) => {
  expect(await brokenRules(file, `import '${source}';`)).toEqual([]);
});

test('the scene may not use what Safari 15.4 lacks', async () => {
  const code = 'export const canvas = new OffscreenCanvas(1, 1);';
  expect(await brokenRules('packages/scene/src/x.ts', code)).toEqual(['compat/compat']);
});
