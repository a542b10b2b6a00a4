import { useState, type ReactElement } from 'react';

import { DatePickerDialog } from '../../src/components/common/DatePickerDialog';
import { FONT_FAMILIES, SPACING, TYPE_SCALE } from '../../src/constants/tokens';
import { useActiveScheme } from '../../src/hooks/useThemeColor';
import type { DatePickerProps } from '../../src/services/types';

export function BrowserDatePicker({
  title,
  value,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const colorScheme = useActiveScheme();
  const [day, setDay] = useState(value);
  return (
    <DatePickerDialog title={title} onConfirm={() => onSelect(day || value)} onCancel={onCancel}>
      <input
        type="date"
        aria-label={title}
        max="9999-12-31"
        value={day}
        onChange={(event) => setDay(event.target.value)}
        style={{
          colorScheme,
          padding: SPACING.md,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: TYPE_SCALE.body.size,
        }}
      />
    </DatePickerDialog>
  );
}
