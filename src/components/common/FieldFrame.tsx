import type { ReactElement, ReactNode } from 'react';

import type { ValidationCode } from '../../domain/validation/checks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export interface FieldFrameProps {
  label: string;
  /** A control beside the label. */
  labelAction?: ReactNode;
  errorCode?: ValidationCode;
  /** Needed by the messages about amounts. */
  currency?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  labelAction,
  errorCode,
  currency,
  children,
}: FieldFrameProps): ReactElement {
  const { formatValidationError } = useFormat();
  const errorMessage = errorCode && formatValidationError(errorCode, currency);
  useAnnouncement(errorMessage);
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText variant="label">{label}</AppText>
        {labelAction}
      </Row>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" tone="expense">
          {errorMessage}
        </AppText>
      )}
    </Column>
  );
}
