import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { FieldFrame } from '../../components/common/FieldFrame';
import { Column } from '../../components/common/Layout';
import { PillGroup } from '../../components/common/PillGroup';
import { ThemeColorField } from '../../components/common/ThemeColorField';
import { APPEARANCES } from '../../constants/themes';
import { useSetting } from '../../hooks/useSetting';

export function LookSettings(): ReactElement {
  const { t } = useTranslation();
  const themeIndex = useSetting('themeIndex');
  const appearance = useSetting('appearance');
  return (
    <Card title={t('settings.look')}>
      <Column gap="md">
        <ThemeColorField {...themeIndex} label={t('settings.themeColor')} />
        <FieldFrame label={t('settings.appearance')}>
          <PillGroup
            {...appearance}
            label={t('settings.appearance')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearances.${value}`),
            }))}
          />
        </FieldFrame>
      </Column>
    </Card>
  );
}
