import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { expect, test } from './support/fixtures';

// No screen saves quickly enough to race another tab, so the collection is driven directly.
const SOURCE = `
  import { keyValueStore } from '../mobile/services/keyValueStore.web';
  import { listedIds, note, openNotes } from '../core/storage/testing/notes';
  import { config } from 'zod';
  // The page's content policy forbids the code that zod would generate.
  config({ jitless: true });
  const notes = openNotes(keyValueStore);
  globalThis.saveNotes = (ids) => Promise.all(ids.map((id) => notes.save(note(id), null)));
  globalThis.listNotes = () => listedIds(notes);
`;

async function loadCollection(page: Page) {
  const { outputFiles } = await build({
    stdin: { contents: SOURCE, resolveDir: fileURLToPath(new URL('.', import.meta.url)) },
    bundle: true,
    write: false,
  });
  await page.goto('/');
  await page.evaluate(outputFiles[0]!.text);
}

test('two tabs that save at once lose no record', async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  const ids = tabs.map((_, tab) => Array.from({ length: 100 }, (_, at) => `tab${tab}-${at}`));
  await Promise.all(tabs.map(loadCollection));

  await Promise.all(tabs.map((tab, at) => tab.evaluate(`saveNotes(${JSON.stringify(ids[at])})`)));

  const listed = await page.evaluate<string[]>('listNotes()');
  expect(listed.sort()).toEqual(ids.flat().sort());
});
