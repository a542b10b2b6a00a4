import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import {
  formatForecastLine,
  getForecastStatus,
  type ForecastStatus,
} from '../domain/forecast/formatForecast';
import type { Goal } from '../domain/types';
import { selectForecast } from '../store/selectors/forecastSelectors';
import { useAppSelector } from './useAppStore';
import { useFormat } from './useFormat';

export interface ForecastHeadline {
  status: ForecastStatus;
  text: string;
}

/** Re-renders only when the wording changes, not whenever any goal's records do. */
export function useForecastHeadline(goal: Goal): ForecastHeadline | null {
  const { t } = useTranslation();
  const { locale } = useFormat();
  return useAppSelector((state) => {
    const forecast = selectForecast(state, goal);
    return (
      forecast && {
        status: getForecastStatus(forecast),
        text: formatForecastLine(forecast, t, locale),
      }
    );
  }, shallowEqual);
}
