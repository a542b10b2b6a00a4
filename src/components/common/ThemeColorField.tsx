import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { THEME_COLORS } from '../../constants/colors';
import { useActiveScheme } from '../../hooks/useThemeColor';
import type { FieldBinding } from './FormField';
import { SwatchField } from './SwatchField';

interface ThemeColorFieldProps extends FieldBinding<number> {
  label: string;
}

export function ThemeColorField(props: ThemeColorFieldProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useActiveScheme();
  const swatches = THEME_COLORS.map((themeColor, index) => ({
    value: index,
    label: t(`colors.${themeColor.name}`),
    color: themeColor[scheme],
  }));
  return <SwatchField {...props} swatches={swatches} />;
}
