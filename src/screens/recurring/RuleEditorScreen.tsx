import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { FieldFrame } from '../../components/common/FieldFrame';
import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { SwitchRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { CategoryField } from '../../components/records/CategoryField';
import { EntryAmountField } from '../../components/records/EntryAmountField';
import { MemoField } from '../../components/records/MemoField';
import { TypeField } from '../../components/records/TypeField';
import { ScheduleFields } from '../../components/recurring/ScheduleFields';
import {
  createRuleFormSchema,
  parseRuleForm,
  previewRule,
  toRuleFormValues,
  type RuleFormValues,
  type RulePreview,
} from '../../domain/recurrence/ruleForm';
import { useAppSelector, useInitialSelection } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { selectRules, selectToday } from '../../store/selectors/baseSelectors';
import { deleteRule, saveRule } from '../../store/thunks/ruleThunks';
import type { GoalRouteProps } from '../withGoal';

export function RuleEditorScreen({ goal, route }: GoalRouteProps<'RuleEditor'>): ReactElement {
  const { t } = useTranslation();
  const { decimalMark, formatDay, formatMoney } = useFormat();
  const today = useAppSelector(selectToday);
  const amountFormat = { currency: goal.currency, decimalMark };
  const rule = useInitialSelection((state) =>
    selectRules(state).find(({ id }) => id === route.params.ruleId),
  );
  const editor = useEditor(
    createRuleFormSchema(amountFormat),
    toRuleFormValues(rule ?? route.params.prefill ?? {}, amountFormat, today),
  );
  const { control } = editor.form;
  const values = useWatch({ control }) as RuleFormValues;
  const preview = previewRule(
    { ...values, active: values.active && !goal.archived },
    amountFormat,
    rule,
    today,
  );
  const nextDatesText = preview?.nextDays.map((day) => formatDay(day, 'weekdayMedium')).join('\n');

  function formatDueRecords({ dueCount, dueTotal }: RulePreview): string {
    const adds = t('rules.adds', { count: dueCount });
    return dueTotal === null
      ? adds
      : t('rules.addsTotal', { adds, total: formatMoney(dueTotal, goal.currency) });
  }

  return (
    <FormScreen
      title={t(rule ? 'rules.editTitle' : 'rules.add')}
      editor={editor}
      saveNotice={preview?.dueCount ? formatDueRecords(preview) : undefined}
      onSave={(validValues) =>
        editor.commitAndClose(saveRule(parseRuleForm(validValues, amountFormat, goal.id), rule?.id))
      }
      deletion={
        rule && {
          title: t('rules.deleteTitle'),
          message: t('rules.deleteMessage'),
          confirmLabel: t('rules.delete'),
          onConfirm: () => editor.commitAndClose(deleteRule(rule.id)),
        }
      }
    >
      {rule && (
        <AppText variant="caption" tone="muted">
          {t('rules.editHint')}
        </AppText>
      )}
      <TypeField />
      <EntryAmountField currency={goal.currency} variant="display" />
      <ScheduleFields />
      {preview && (
        <FieldFrame label={t('rules.nextDates')}>
          <Notice
            icon="repeat"
            message={nextDatesText || t('rules.noNextDates')}
            tone={nextDatesText ? 'accent' : 'muted'}
          />
        </FieldFrame>
      )}
      <CategoryField />
      <MemoField />
      <FormField control={control} name="active">
        {({ value, onChange }) => (
          <SwitchRow
            title={t('rules.active')}
            description={t('rules.activeHint')}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
    </FormScreen>
  );
}
