import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { PillField } from '../../components/common/PillField';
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

        <PillField
          {...appearance}
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
        />
      </Column>
    </Card>
  );
}
