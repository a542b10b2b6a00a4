import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDialogs, type ConfirmationRequest } from '../../hooks/useDialogs';
import type { Editor } from '../../hooks/useEditor';
import { Notice } from './Notice';
import { SaveFooter } from './SaveFooter';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface Deletion extends ConfirmationRequest {
  onConfirm: () => void;
}

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  editor: Editor<Values>;
  /** Defaults to "Save". */
  saveLabel?: string;
  /** States a consequence of saving, directly above the button. */
  saveNotice?: string;
  onSave: (values: Values) => Promise<void>;
  deletion?: Deletion;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  title,
  editor,
  saveLabel,
  saveNotice,
  onSave,
  deletion,
  children,
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { errors } = useFormState({ control: editor.form.control });

  async function confirmDeletion({ onConfirm, ...request }: Deletion): Promise<void> {
    if (await requestConfirmation({ ...request, isDestructive: true })) onConfirm();
  }

  return (
    <Screen
      title={title}
      actions={
        deletion && [
          {
            label: deletion.confirmLabel,
            icon: 'trash-outline',
            onPress: () => confirmDeletion(deletion),
          },
        ]
      }
      footer={
        <>
          {saveNotice !== undefined && <Notice message={saveNotice} />}
          <SaveFooter
            label={saveLabel ?? t('common.save')}
            hasSaveFailed={editor.hasSaveFailed}
            invalidFieldCount={Object.keys(errors).length}
            onSave={editor.form.handleSubmit(onSave)}
          />
        </>
      }
    >
      <FormProvider {...editor.form}>
        <ScrollContent>{children}</ScrollContent>
      </FormProvider>
    </Screen>
  );
}
