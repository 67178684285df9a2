import { bytesPerMegabyte, limits } from '@parvis/core/rules/limits';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createId } from './ids';
import type { LocalFile } from './localFile';
import { createViolationError, type RequestError, toRequestError } from './requestError';

// Keeps small print legible while a photo still uploads on a weak connection.
const maxPhotoPixels = 6_000_000;
const maxUnchangedPhotoBytes = 2 * bytesPerMegabyte;

type Photo = { uri: string; mimeType?: string; fileSize?: number };

async function encodeAsJpeg(uri: string): Promise<string> {
  const manipulation = ImageManipulator.manipulate(uri);
  const { width, height } = await manipulation.renderAsync();
  const scale = Math.sqrt(maxPhotoPixels / (width * height));
  if (scale < 1) manipulation.resize({ width: Math.round(width * scale) });
  const image = await manipulation.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  manipulation.release();
  image.release();
  return result.uri;
}

/** Returns `photo` as a JPEG of moderate size. The server cannot decode the HEIC that phones store. */
export async function preparePhoto({ uri, mimeType, fileSize = Infinity }: Photo): Promise<LocalFile> {
  const isSmallJpeg = mimeType === 'image/jpeg' && fileSize <= maxUnchangedPhotoBytes;
  try {
    return {
      id: createId(),
      uri: isSmallJpeg ? uri : await encodeAsJpeg(uri),
      name: 'photo.jpg',
      contentType: 'image/jpeg',
    };
  } catch {
    throw createViolationError({
      code: mimeType?.startsWith('image/hei') ? 'file_is_heic' : 'file_unreadable',
    });
  }
}

/** A file that cannot be used becomes one of `errors`, and does not affect the others. */
export type FileSelection = { files: LocalFile[]; errors: RequestError[] };

async function prepareFiles<Asset>(
  assets: Asset[] | null,
  prepareFile: (asset: Asset) => LocalFile | Promise<LocalFile>,
): Promise<FileSelection> {
  const selection: FileSelection = { files: [], errors: [] };
  // One at a time, since each decoded photo takes tens of megabytes.
  for (const asset of assets ?? []) {
    try {
      selection.files.push(await prepareFile(asset));
    } catch (error) {
      selection.errors.push(toRequestError(error));
    }
  }
  return selection;
}

function prepareDocument({ uri, name, mimeType, size = 0 }: DocumentPickerAsset): LocalFile {
  if (size > limits.fileMegabytes * bytesPerMegabyte)
    throw createViolationError({ code: 'file_too_large', params: { megabytes: limits.fileMegabytes } });
  return { id: createId(), uri, name, contentType: mimeType || 'application/octet-stream' };
}

/** Uses the system's photo picker, which needs no permission. The selection is empty when cancelled. */
export async function selectPhotos(maxCount: number): Promise<FileSelection> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return prepareFiles(assets, preparePhoto);
}

/** The selection is empty when cancelled. */
export async function selectDocuments(contentTypes: string[], multiple: boolean): Promise<FileSelection> {
  const { assets } = await getDocumentAsync({ type: contentTypes, multiple, base64: false });
  return prepareFiles(assets, prepareDocument);
}

function requireAllFiles({ files, errors: [firstError] }: FileSelection): LocalFile[] {
  if (firstError) throw firstError;
  return files;
}

/** Like `selectPhotos`, but rejects when a photo cannot be used. */
export function pickPhotos(maxCount = 1): Promise<LocalFile[]> {
  return selectPhotos(maxCount).then(requireAllFiles);
}

/** Like `selectDocuments`, but rejects when a document cannot be used. */
export function pickDocuments(contentTypes: string[], multiple = false): Promise<LocalFile[]> {
  return selectDocuments(contentTypes, multiple).then(requireAllFiles);
}
