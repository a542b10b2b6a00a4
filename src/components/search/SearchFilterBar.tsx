import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_DAY } from '../../constants/limits';
import { RECORD_TYPES } from '../../domain/records/record';
import type { SearchFilters } from '../../domain/search/searchRecords';
import { checkEndDay } from '../../domain/validation/checks';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDialogs, type Option } from '../../hooks/useDialogs';
import { selectGoals } from '../../store/selectors/baseSelectors';
import { DateField } from '../common/DateField';
import type { FieldBinding } from '../common/FormField';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { toGoalOption } from '../goals/goalOptions';

interface FilterPillProps<Value> extends FieldBinding<Value | null> {
  title: string;
  /** The label of the option that turns the filter off. */
  allLabel: string;
  options: Option<Value>[];
}

function FilterPill<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterPillProps<Value>): ReactElement {
  const { showOptions } = useDialogs();
  return (
    <Pill
      label={options.find((option) => option.value === value)?.label ?? allLabel}
      icon="chevron-down"
      isFilled={value !== null}
      onPress={() =>
        showOptions({
          title,
          options: [{ value: null, label: allLabel }, ...options],
          value,
          onChange,
        })
      }
    />
  );
}

export const SearchFilterBar = memo(function SearchFilterBar({
  value: filters,
  onChange,
}: FieldBinding<SearchFilters>): ReactElement {
  const { t } = useTranslation();
  const goals = useAppSelector(selectGoals);
  const [areDatesVisible, setAreDatesVisible] = useState(false);
  const { goalId, type, from, to } = filters;

  function updateFilters(changes: Partial<SearchFilters>): void {
    onChange({ ...filters, ...changes });
  }

  return (
    <Column gap="sm">
      <Row canWrap>
        <FilterPill
          title={t('records.goal')}
          allLabel={t('periods.allGoals')}
          options={goals.map(toGoalOption)}
          value={goalId}
          onChange={(value) => updateFilters({ goalId: value })}
        />
        <FilterPill
          title={t('records.type')}
          allLabel={t('search.allTypes')}
          options={RECORD_TYPES.map((value) => ({ value, label: t(`categories.kinds.${value}`) }))}
          value={type}
          onChange={(value) => updateFilters({ type: value })}
        />
        <Pill
          label={t('search.dates')}
          icon={areDatesVisible ? 'chevron-up' : 'chevron-down'}
          aria-expanded={areDatesVisible}
          isFilled={from !== null || to !== null}
          onPress={() => setAreDatesVisible(!areDatesVisible)}
        />
      </Row>
      {areDatesVisible && (
        <>
          <DateField
            label={t('search.from')}
            value={from}
            onChange={(day) => updateFilters({ from: day })}
            onClear={() => updateFilters({ from: null })}
          />
          <DateField
            label={t('search.to')}
            value={to}
            errorCode={checkEndDay(to, from ?? MIN_DAY) ?? undefined}
            onChange={(day) => updateFilters({ to: day })}
            onClear={() => updateFilters({ to: null })}
          />
        </>
      )}
    </Column>
  );
});
