import type { ReactElement } from 'react';

import type { ForecastStatus } from '../../domain/forecast/formatForecast';
import type { ForecastHeadline } from '../../hooks/useForecastHeadline';
import { Notice, type NoticeProps } from '../common/Notice';

const STATUS_STYLES: Record<ForecastStatus, Pick<NoticeProps, 'icon' | 'tone'>> = {
  onTrack: { icon: 'trending-up', tone: 'saving' },
  behind: { icon: 'alert-circle-outline', tone: 'warning' },
  undated: { icon: 'flag-outline', tone: 'muted' },
  tooEarly: { icon: 'hourglass-outline', tone: 'muted' },
};

export function ForecastLine({ status, text }: ForecastHeadline): ReactElement {
  return <Notice message={text} {...STATUS_STYLES[status]} />;
}
