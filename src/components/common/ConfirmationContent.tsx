import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { MAX_FONT_SIZES } from '../../constants/tokens';
import type { ConfirmationRequest } from '../../hooks/useDialogs';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

interface ConfirmationContentProps {
  request: ConfirmationRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationContent({ request, onAnswer }: ConfirmationContentProps): ReactElement {
  const { t } = useTranslation();
  const cancelButton = (
    <Button
      label={request.cancelLabel ?? t('common.cancel')}
      variant="tinted"
      onPress={() => onAnswer(false)}
    />
  );
  return (
    <>
      <ScrollView tabIndex={0} alwaysBounceVertical={false}>
        <AppText tone="muted" maxFontSize={MAX_FONT_SIZES.paragraph}>
          {request.message}
        </AppText>
      </ScrollView>
      <Column gap="sm">
        {request.isCancelFirst && cancelButton}
        <Button
          label={request.confirmLabel}
          tone={request.isDestructive ? 'expense' : 'accent'}
          onPress={() => onAnswer(true)}
        />
        {!request.isCancelFirst && cancelButton}
      </Column>
    </>
  );
}
