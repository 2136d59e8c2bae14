import type { TestResult } from '@gaugelark/core/records/testResult';
import { Collection } from '@gaugelark/core/storage/collection';
import { RESULT_KIND } from '@gaugelark/core/storage/resultKind';
import { createMemoryStore } from '@gaugelark/core/storage/testing/memoryStore';
import type { Page } from '@playwright/test';

/** Writes raw values into the web app's store. The app sees them when it is next opened. */
export async function storeValues(
  page: Page,
  values: [key: string, text: string][],
  place: [database: string, table: string] = ['gaugelark', 'values'],
) {
  await page.goto('/');
  await page.evaluate(
    async ({ entries, place: [database, table] }) => {
      const opening = indexedDB.open(database);
      opening.onupgradeneeded = () => opening.result.createObjectStore(table);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction(table, 'readwrite');
      for (const [key, text] of entries) transaction.objectStore(table).put(text, key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    { entries: values, place },
  );
}

/** Stores results, oldest first, exactly as the app would have saved them. */
export async function storeResults(page: Page, results: TestResult[]) {
  const store = createMemoryStore();
  const collection = new Collection(store, RESULT_KIND);
  for (const result of results) await collection.save(result, null);
  await storeValues(page, [...store.values]);
}
