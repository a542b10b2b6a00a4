import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { DialogsContext, type Dialogs, type MenuItem } from '../../hooks/useDialogs';
import { ConfirmationContent } from './ConfirmationContent';
import { Dialog } from './Dialog';
import { MenuContent } from './MenuContent';

interface OpenDialog {
  title: string;
  content: ReactElement;
  onDismiss: () => void;
}

/**
 * Shows every confirmation and menu in one modal. iOS cannot present a modal while another is
 * being dismissed, so a dialog that follows another replaces its content instead.
 */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  // A dialog that is replaced before it is answered counts as dismissed.
  useEffect(() => dialog?.onDismiss, [dialog]);

  const dialogs = useMemo((): Dialogs => {
    function openDialog<Answer>(
      title: string,
      renderContent: (onAnswer: (answer?: Answer) => void) => ReactElement,
    ): Promise<Answer | undefined> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        const opened = {
          title,
          content: renderContent(handleAnswer),
          onDismiss: () => handleAnswer(),
        };
        function handleAnswer(answer?: Answer): void {
          resolve(answer);
          // The timer lets the caller open its next dialog before the modal unmounts.
          setTimeout(() => setDialog((current) => (current === opened ? null : current)), 0);
        }
        setDialog(opened);
      });
    }

    const showMenu: Dialogs['showMenu'] = async ({ title, items }) => {
      const item = await openDialog<MenuItem>(title, (onAnswer) => (
        <MenuContent items={items} onAnswer={onAnswer} />
      ));
      item?.onPress();
    };

    return {
      showMenu,
      showOptions: ({ title, options, value, onChange }) =>
        showMenu({
          title,
          items: options.map((option) => ({
            ...option,
            isSelected: option.value === value,
            onPress: () => onChange(option.value),
          })),
        }),
      requestConfirmation: (request) =>
        openDialog<boolean>(request.title, (onAnswer) => (
          <ConfirmationContent request={request} onAnswer={onAnswer} />
        )),
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      {children}
      {dialog && (
        <Dialog title={dialog.title} onDismiss={dialog.onDismiss}>
          {dialog.content}
        </Dialog>
      )}
    </DialogsContext>
  );
}
