import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { SelectField } from '../../components/common/SelectField';
import { toGoalOption } from '../../components/goals/goalOptions';
import { WidgetPreview } from '../../components/goals/WidgetPreview';
import { createWidgetContent } from '../../domain/widget/widgetContent';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useSetting } from '../../hooks/useSetting';
import { selectGoals, selectToday } from '../../store/selectors/baseSelectors';
import { selectWidgetSnapshot } from '../../store/widgetSync';

// The preview does not show the snapshot's time.
const PREVIEW_TIME = 0;

export function WidgetSettings(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const widgetGoalId = useSetting('widgetGoalId');
  const goals = useAppSelector(selectGoals);
  const today = useAppSelector(selectToday);
  const snapshot = useAppSelector(
    (state) => selectWidgetSnapshot(state, locale, PREVIEW_TIME),
    shallowEqual,
  );

  return (
    <Card title={t('widget.title')}>
      <SelectField
        {...widgetGoalId}
        label={t('widget.goal')}
        options={[...goals.map(toGoalOption), { value: null, label: t('widget.none') }]}
      />
      <WidgetPreview content={createWidgetContent(snapshot, today, t)} />
      <AppText variant="caption" tone="muted">
        {t('widget.howToAdd')}
      </AppText>
    </Card>
  );
}
