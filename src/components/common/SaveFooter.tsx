import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { ProgressBar } from './ProgressBar';

interface SaveFooterProps {
  label: string;
  hasSaveFailed: boolean;
  /** Reported here because an invalid field may be scrolled out of view. */
  invalidFieldCount?: number;
  progress?: number | null;
  disabled?: boolean;
  onSave: () => void;
}

export function SaveFooter({
  label,
  hasSaveFailed,
  invalidFieldCount = 0,
  progress = null,
  disabled,
  onSave,
}: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {hasSaveFailed && <ErrorNotice message={t('common.saveFailed')} />}
      {invalidFieldCount > 0 && (
        <ErrorNotice message={t('common.checkFields', { count: invalidFieldCount })} />
      )}
      <ProgressBar progress={progress} />
      <Button label={label} disabled={disabled || progress !== null} onPress={onSave} />
    </>
  );
}
