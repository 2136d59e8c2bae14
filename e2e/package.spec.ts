import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { ROOT, runCommand, spawnServer } from '../server/testing/command';
import { expect, test } from './support/fixtures';

const npm = (...args: string[]) =>
  JSON.parse(
    execFileSync('npm', [...args, '--json', '--offline'], { cwd: ROOT, encoding: 'utf8' }),
  );

/** Unpacks `npm pack`'s tarball, with links to the packages that it declares and to no others. */
function unpackInto(folder: string) {
  const [{ filename }] = npm('pack', '--ignore-scripts', '--pack-destination', folder);
  execFileSync('tar', ['-xzf', filename], { cwd: folder });
  const root = join(folder, 'package');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const link = join(root, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules', name), link);
  }
  return root;
}

test('the tarball, outside the checkout, serves the app and measures against itself', async ({
  page,
  guard,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'gaugelark-package-'));
  const options = { built: true, root: unpackInto(folder) };
  const server = await spawnServer(join(folder, 'data'), [], options);
  try {
    guard.allow(server.url);
    await page.goto(server.url);
    await expect(page.getByRole('button', { name: 'Start Test' }).first()).toBeVisible();
    expect((await fetch(`${server.url}/openapi.json`)).status).toBe(200);
    const measured = await runCommand(['test', '--server', server.url, '--json'], options);
    expect(measured).toMatchObject({ code: 0, stderr: '' });
    expect(JSON.parse(measured.stdout).uploadMbps).toBeGreaterThan(0);
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});

// package.json names light-my-request, which Fastify brings, only to keep it off cookie 2 (Node 22).
test('the package needs nothing of Expo, and nothing that Node 20.19 is too old for', () => {
  const direct = ':root > .prod:not(.workspace)';
  const needed = (filter: string): string[] =>
    npm('query', '--package-lock-only', `${direct}${filter}, ${direct} *${filter}`).map(
      ({ name }: { name: string }) => name,
    );
  const all = needed('');
  expect(all).toContain('cookie');
  expect(all.filter((name) => /expo|react|metro|babel/.test(name))).toEqual([]);
  const engine = ':attr(engines, [node])';
  expect(needed(`${engine}:not(:semver(20.19.0, ${engine}))`)).toEqual([]);
});
