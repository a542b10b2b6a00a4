import type { TFunction } from 'i18next';

import type { fileErrors } from '../../locales/en/files';

export class FileError extends Error {
  constructor(
    readonly code: keyof typeof fileErrors,
    readonly details: Record<string, string | number> = {},
  ) {
    super(`File rejected: ${code} ${JSON.stringify(details)}`);
  }
}

export function formatFileError(error: unknown, t: TFunction): string {
  return error instanceof FileError
    ? t(`fileErrors.${error.code}`, { replace: error.details })
    : t('fileErrors.unreadable');
}
