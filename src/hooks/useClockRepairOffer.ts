import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { planClockRepair } from '../domain/recurrence/clockRepair';
import { selectData, selectToday } from '../store/selectors/baseSelectors';
import { applyClockRepair } from '../store/thunks/ruleThunks';
import { updateSettings } from '../store/thunks/settingsThunks';
import { useAppStore } from './useAppStore';
import { useCommit } from './useCommit';
import { useDialogs } from './useDialogs';
import { useFormat } from './useFormat';

/** Returns a function that offers the repair if rules have posted ahead of today. */
export function useClockRepairOffer(): () => Promise<void> {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { requestConfirmation } = useDialogs();
  const store = useAppStore();
  const commit = useCommit();
  const isOfferOpenRef = useRef(false);

  return async () => {
    const today = selectToday(store.getState());
    const repair = planClockRepair(selectData(store.getState()), today);
    if (!repair || isOfferOpenRef.current) return;

    isOfferOpenRef.current = true;
    const count = repair.removedRecords.length;
    const isConfirmed = await requestConfirmation({
      title: t('clockRepair.title'),
      message: t('clockRepair.message', {
        count,
        today: formatDay(today),
        date: formatDay(repair.generatedThrough),
      }),
      confirmLabel: t('clockRepair.confirm', { count }),
      cancelLabel: t('clockRepair.decline'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await commit(applyClockRepair());
    // A tap outside the dialog is not an answer, so it does not use up the one offer.
    if (isConfirmed === false)
      await commit(updateSettings({ clockRepairDeclinedThrough: repair.generatedThrough }));
    isOfferOpenRef.current = false;
  };
}
