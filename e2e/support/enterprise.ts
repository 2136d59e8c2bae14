import type { Page } from '@playwright/test';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const status = (page: Page) => page.getByTestId('order-status');

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
