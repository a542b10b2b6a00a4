import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportAnswers, ImportQuestion } from '../../domain/files/import/types';
import { RECORD_TYPES } from '../../domain/records/record';
import { PillField } from '../common/PillField';

interface QuestionFieldProps {
  question: ImportQuestion;
  answers: ImportAnswers;
  onAnswer: (answer: ImportAnswers) => void;
}

/** Renders nothing for the topics that have a field of their own. */
export function QuestionField({
  question,
  answers,
  onAnswer,
}: QuestionFieldProps): ReactElement | null {
  const { t } = useTranslation();
  switch (question.topic) {
    case 'dateOrder':
      return (
        <PillField
          label={t('importing.dateOrderQuestion', { example: question.example })}
          options={question.options.map((value) => ({
            value,
            label: t(`importing.dateOrders.${value}`),
          }))}
          value={answers.dateOrder}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      );
    case 'decimalMark':
      return (
        <PillField<ImportAnswers['decimalMark']>
          label={t('importing.decimalMarkQuestion', { example: question.example })}
          options={[
            { value: '.', label: t('importing.decimalMarks.dot') },
            { value: ',', label: t('importing.decimalMarks.comma') },
          ]}
          value={answers.decimalMark}
          onChange={(decimalMark) => onAnswer({ decimalMark })}
        />
      );
    case 'direction':
      return (
        <PillField
          label={t('importing.directionQuestion')}
          options={RECORD_TYPES.map((value) => ({ value, label: t(`categories.kinds.${value}`) }))}
          value={answers.direction}
          onChange={(direction) => onAnswer({ direction })}
        />
      );
    default:
      return null;
  }
}
