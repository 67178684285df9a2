import sharp from 'sharp';
import type { UserClient } from '../../dev/server/httpClient';

export async function uploadBlankPhoto(owner: UserClient, width = 300, height = 400) {
  return owner.uploadFile(
    await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer(),
  );
}

export function startReading(owner: UserClient, id: string) {
  return owner.call('POST /files/:id/reading', { params: { id } });
}

export function getReading(owner: UserClient, id: string) {
  return owner.call('GET /files/:id/reading', { params: { id } });
}
