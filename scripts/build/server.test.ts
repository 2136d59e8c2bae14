import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { tempFolder } from '../../server/testing/folders';
import { buildServer } from './server';

it('bundles core, drops old chunks, and loads only what each command needs', async () => {
  const folder = tempFolder({ 'old-chunk.js': '' });
  await buildServer(folder);
  const read = (name: string) => readFileSync(join(folder, name), 'utf8');
  const eagerImports = (name: string): string[] =>
    [...read(name).matchAll(/^(?:import|import .* from|\} from) "(.+)";$/gm)].flatMap(([, path]) =>
      path.startsWith('./') ? eagerImports(path) : [path],
    );

  const files = readdirSync(folder);
  expect(files).not.toContain('old-chunk.js');
  expect(files.flatMap(eagerImports).join()).not.toContain('@gaugelark');
  const packagesOf = (start: string) => {
    const paths = eagerImports(files.find((name) => name.startsWith(start))!);
    return [...new Set(paths.filter((path) => !path.startsWith('node:')))].sort();
  };
  expect(packagesOf('cli')).toEqual(['commander']);
  expect(packagesOf('runTest')).toEqual(['ipaddr.js', 'punycode/punycode.js']);
});
