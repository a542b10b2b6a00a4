import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../../src/services/types';

const objectUrls: string[] = [];

/** Sharing becomes a download. */
export const browserFiles: FileService = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async deleteTemporaryFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
