import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PickedFile } from '../src/domain/files/fileText';
import type { FileService, OutgoingFile } from '../src/services/types';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies picked files into this cache directory on both platforms.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** The file outlives this call, because on Android the receiving app may read it afterwards. */
async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Accepts any type, because providers report CSV and JSON under many MIME types. */
async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const files: FileService = { shareFile, pickFile, deleteTemporaryFiles };
