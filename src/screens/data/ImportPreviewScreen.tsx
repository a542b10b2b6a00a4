import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { SaveFooter } from '../../components/common/SaveFooter';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ColumnFields } from '../../components/data/ColumnFields';
import { ImportDestinationFields } from '../../components/data/ImportDestinationFields';
import { ImportSummary } from '../../components/data/ImportSummary';
import { NewGoalFields, type TargetTexts } from '../../components/data/NewGoalFields';
import { QuestionField } from '../../components/data/QuestionField';
import { SkippedRows } from '../../components/data/SkippedRows';
import { createImportPreview } from '../../domain/files/import/importPreview';
import type { ImportSource } from '../../domain/files/import/importSource';
import { getTargetKey, resolveTarget } from '../../domain/files/import/resolveTarget';
import type { ImportAnswers, ImportDestination } from '../../domain/files/import/types';
import { checkName } from '../../domain/validation/checks';
import { useInitialSelection } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { useScreenSave } from '../../hooks/useScreenSave';
import { useTaskResult } from '../../hooks/useTaskResult';
import { useToast } from '../../hooks/useToast';
import { selectData, selectToday } from '../../store/selectors/baseSelectors';
import { importRecords } from '../../store/thunks/fileThunks';
import type { AppNavigation } from '../routes';

interface ImportPreviewScreenProps {
  source: ImportSource;
  initialGoalId: string | null;
  onChooseAnother: () => void;
}

export function ImportPreviewScreen({
  source,
  initialGoalId,
  onChooseAnother,
}: ImportPreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const { locale, decimalMark } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const showToast = useToast();
  const data = useInitialSelection(selectData);
  const today = useInitialSelection(selectToday);
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const [targetTexts, setTargetTexts] = useState<TargetTexts>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [destination, setDestination] = useState<ImportDestination>({
    defaultGoalId: initialGoalId,
    newGoalName: t('importing.defaultGoalName'),
    newGoalCurrency: data.settings.defaultCurrency,
  });
  const { hasSaveFailed, commitAndClose } = useScreenSave(
    Object.keys({ ...answers, ...targetTexts }).length > 0,
  );
  const { progress: saveProgress, runWithProgress } = useProgress();
  const { result: preview, progress: previewProgress } = useTaskResult(
    useCallback(
      () => createImportPreview(source, answers, data, { ...destination, locale, today }),
      [answers, data, destination, locale, source, today],
    ),
  );

  const {
    rows = [],
    newGoals = [],
    skipped = [],
    duplicateCount = 0,
    defaultGoal = null,
  } = preview ?? {};
  const targetResults = newGoals.map((goal) =>
    resolveTarget(goal, targetTexts[getTargetKey(goal, defaultGoal)], decimalMark),
  );
  const targets = targetResults.flatMap((result) => (result.error ? [] : [result.minor]));
  const isNameInvalid =
    defaultGoal && destination.defaultGoalId === null && checkName(destination.newGoalName);
  const invalidFieldCount = newGoals.length - targets.length + (isNameInvalid ? 1 : 0);

  function submitImport(): void {
    setHasSubmitted(true);
    if (invalidFieldCount > 0) return;
    void runWithProgress((onProgress) =>
      commitAndClose(importRecords({ rows, newGoals }, targets, onProgress), () => {
        showToast({ message: t('importing.done', { count: rows.length }) });
        navigation.popTo('Tabs', { screen: 'Goals' });
      }),
    );
  }

  const addAnswer = (answer: ImportAnswers): void => setAnswers({ ...answers, ...answer });

  return (
    <Screen
      title={t('importing.title')}
      footer={
        <SaveFooter
          label={t('importing.confirm', { count: rows.length })}
          progress={saveProgress ?? previewProgress}
          hasSaveFailed={hasSaveFailed}
          invalidFieldCount={hasSubmitted ? invalidFieldCount : 0}
          disabled={rows.length === 0 && newGoals.length === 0}
          onSave={submitImport}
        />
      }
    >
      {preview && (
        <ScrollContent>
          {rows.length === 0 && duplicateCount > 0 && (
            <Notice message={t('importing.nothingNew')} isAlert />
          )}
          {skipped.length > 0 && (
            <Notice
              message={t('importing.skippedCount', { count: skipped.length })}
              tone="warning"
              icon="warning-outline"
              isAlert
            />
          )}
          <ImportDestinationFields
            preview={preview}
            goals={data.goals}
            value={destination}
            onChange={setDestination}
          />
          {preview.questions.map((question) => (
            <QuestionField
              key={question.topic}
              question={question}
              answers={preview.answers}
              onAnswer={addAnswer}
            />
          ))}
          <NewGoalFields
            goals={newGoals}
            defaultGoal={defaultGoal}
            errorCodes={hasSubmitted ? targetResults.map(({ error }) => error) : []}
            value={targetTexts}
            onChange={setTargetTexts}
          />
          {source.format === 'csv' && (
            <ColumnFields
              table={source.table}
              mapping={answers.mapping ?? source.table.mapping}
              onChange={(mapping) => addAnswer({ mapping })}
            />
          )}
          <ImportSummary preview={preview} />
          <SkippedRows rows={skipped} format={source.format} />
          <Button
            label={t('data.chooseAnotherFile')}
            variant="plain"
            disabled={saveProgress !== null}
            onPress={onChooseAnother}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
