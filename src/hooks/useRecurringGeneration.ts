import { useTranslation } from 'react-i18next';

import { postDueRecords } from '../store/thunks/catchUpThunks';
import { useAppDispatch } from './useAppStore';
import { useClockRepairOffer } from './useClockRepairOffer';
import { useDayRollover } from './useDayRollover';
import { useToast } from './useToast';

export function useRecurringGeneration(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const offerClockRepair = useClockRepairOffer();

  function generateRecords(): void {
    dispatch(postDueRecords()).then(offerClockRepair, () =>
      showToast({
        message: t('rules.postingFailed'),
        action: { label: t('common.tryAgain'), onPress: generateRecords },
      }),
    );
  }

  useDayRollover(generateRecords);
}
