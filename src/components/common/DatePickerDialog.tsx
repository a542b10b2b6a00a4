import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Layout';

interface DatePickerDialogProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The frame for a platform date picker that has no dialog of its own. */
export function DatePickerDialog({
  title,
  onConfirm,
  onCancel,
  children,
}: DatePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onDismiss={onCancel}>
      {children}
      <Column gap="sm">
        <Button label={t('common.done')} onPress={onConfirm} />
        <Button label={t('common.cancel')} variant="tinted" onPress={onCancel} />
      </Column>
    </Dialog>
  );
}
