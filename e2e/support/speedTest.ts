import { expect, type Page, type Request } from '@playwright/test';

/** Waits for the running test to end on its result, and reads the speeds as they are shown. */
export async function finishedResult(page: Page) {
  await expect(page.getByTestId('result-download')).toBeVisible({ timeout: 70_000 });
  return {
    download: await page.getByTestId('result-download').innerText(),
    upload: await page.getByTestId('result-upload').innerText(),
  };
}

/** The speed test's requests that the page has made, and those still running. */
export function followRequests(page: Page) {
  const made: Request[] = [];
  const running = new Set<Request>();
  page.on('request', (request) => {
    if (!request.url().includes('/speedtest/')) return;
    made.push(request);
    running.add(request);
  });
  page.on('requestfinished', (request) => running.delete(request));
  page.on('requestfailed', (request) => running.delete(request));
  return { made, running };
}
