import type { Page } from '@playwright/test';
import { getField } from './browserPages';

export async function fillLine(page: Page, merchant: string, amount: string) {
  await getField(page, 'Merchant').fill(merchant);
  await getField(page, 'Amount').fill(amount);
}
