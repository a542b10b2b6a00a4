import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { toggleItem } from '../../domain/collections';
import { assignColumn, type ColumnMapping } from '../../domain/files/csv/columnMapping';
import type { CsvTable } from '../../domain/files/csv/csvTable';
import { truncateText } from '../../domain/text';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldFrame } from '../common/FieldFrame';
import { Notice } from '../common/Notice';
import { SelectField } from '../common/SelectField';
import { TilePicker } from '../common/TilePicker';

interface ColumnFieldsProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

const EDITABLE_ROLES = [
  'date',
  'amount',
  'type',
  'moneyIn',
  'moneyOut',
  'category',
  'goal',
  'currency',
] as const;

export function ColumnFields({ table, mapping, onChange }: ColumnFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(table.isMappingGuessed);
  if (!isExpanded)
    return (
      <Button
        label={t('importing.changeColumns')}
        variant="tinted"
        onPress={() => setIsExpanded(true)}
      />
    );

  const columnOptions = table.headings.map((heading, column) => {
    const name = heading || t('importing.column', { position: column + 1 });
    const example = truncateText(table.rows[0]?.cells[column] ?? '', MAX_NAME_LENGTH);
    return {
      value: column,
      label: example ? t('importing.columnWithExample', { name, example }) : name,
    };
  });

  return (
    <Card title={t('importing.columns')}>
      {table.isMappingGuessed && <Notice message={t('importing.columnsGuessed')} tone="warning" />}
      {EDITABLE_ROLES.map((role) => (
        <SelectField
          key={role}
          label={t(`importing.roles.${role}`)}
          options={[{ value: null, label: t('importing.unusedColumn') }, ...columnOptions]}
          value={mapping[role]}
          onChange={(column) => onChange(assignColumn(mapping, role, column))}
        />
      ))}
      <FieldFrame label={t('importing.memoColumns')}>
        <TilePicker
          label={t('importing.memoColumns')}
          options={columnOptions}
          selectedValues={mapping.memo}
          onPress={(column) => onChange({ ...mapping, memo: toggleItem(mapping.memo, column) })}
          columnCount={2}
          isMultiSelect
        />
      </FieldFrame>
    </Card>
  );
}
