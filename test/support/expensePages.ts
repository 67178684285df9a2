import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getField } from './browserPages';

export async function fillLine(page: Page, merchant: string, amount: string) {
  await getField(page, 'Merchant').fill(merchant);
  await getField(page, 'Amount').fill(amount);
}

export function drawBlankPhoto() {
  return sharp({ create: { width: 300, height: 400, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

export function toPhotoFile(buffer: Buffer) {
  return { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer };
}

export function toPdfFile(buffer: Buffer) {
  return { name: 'invoice.pdf', mimeType: 'application/pdf', buffer };
}
