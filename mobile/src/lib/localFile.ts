/** A file on the device. `id` becomes its id on the server. */
export type LocalFile = { id: string; uri: string; name: string; contentType: string };

export type DownloadedFile = { name: string; bytes: ArrayBuffer; contentType: string };
