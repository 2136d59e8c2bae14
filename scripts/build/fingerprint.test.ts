import { expect, it } from 'vitest';
import { tempFolder } from '../../server/testing/folders';
import { fingerprint } from './fingerprint';

const hashWith = (files: Record<string, string>, settings?: unknown) =>
  fingerprint(tempFolder({ 'mobile/app/a.ts': 'a', ...files }), ['mobile', 'absent'], settings);

it.each(['mobile/app/a.ts', 'mobile/app/b.ts', 'mobile/.env', 'mobile/modules/m/ios/M.swift'])(
  'changes with %s',
  (path) => expect(hashWith({ [path]: 'new' })).not.toBe(hashWith({})),
);

it.each([
  'mobile/app/a.test.tsx',
  'mobile/testing/fake.ts',
  'mobile/node_modules/x/index.js',
  'mobile/.expo/state.json',
  'mobile/expo-env.d.ts',
  'mobile/ios/Podfile',
  'docs/page.md',
])('ignores %s', (path) => expect(hashWith({ [path]: 'new' })).toBe(hashWith({})));

it('changes with the settings', () => {
  expect(hashWith({}, ['one'])).not.toBe(hashWith({}, ['two']));
});
