import { expect, it } from 'vitest';
import { tempFolder } from '../server/testing/folders';
import { isInstalled } from './install.js';

const LOCKED = {
  '': { version: '1.0.0' },
  'node_modules/a': { version: '1.0.0' },
  'node_modules/other-platform': { version: '1.0.0', optional: true },
};
const a = { version: '1.0.0' };

it.each([
  ['what the lockfile asks', { 'node_modules/a': a }, true],
  ['another version', { 'node_modules/a': { version: '0.9.0' } }, false],
  ['too little', {}, false],
  ['too much', { 'node_modules/a': a, 'node_modules/gone': a }, false],
  ['no finished install', null, false],
])('judges node_modules with %s', (_case, packages, expected) => {
  const root = tempFolder({
    'package-lock.json': JSON.stringify({ packages: LOCKED }),
    ...(packages && { 'node_modules/.package-lock.json': JSON.stringify({ packages }) }),
  });
  expect(isInstalled(root)).toBe(expected);
});
