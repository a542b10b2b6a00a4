import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HeaderAction } from '../../components/common/Screen';
import type { Goal } from '../../domain/types';
import { useCommit } from '../../hooks/useCommit';
import { useDialogs, type MenuItem } from '../../hooks/useDialogs';
import { archiveGoal, unarchiveGoal } from '../../store/thunks/goalThunks';
import type { AppNavigation } from '../routes';

export function useGoalMenu(goal: Goal, canFinish: boolean): HeaderAction {
  const { t } = useTranslation();
  const { navigate } = useNavigation<AppNavigation>();
  const { requestConfirmation, showMenu } = useDialogs();
  const commit = useCommit();
  const params = { goalId: goal.id };

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('goalDetail.archiveTitle', { name: goal.name }),
      message: t('goalDetail.archiveMessage'),
      confirmLabel: t('goalDetail.archive'),
    });
    if (isConfirmed) await commit(archiveGoal(goal.id));
  }

  function openMenu(): void {
    const items: (MenuItem | false)[] = [
      {
        label: t('goalEditor.editTitle'),
        icon: 'create-outline',
        onPress: () => navigate('GoalEditor', params),
      },
      { label: t('rules.title'), icon: 'repeat', onPress: () => navigate('Rules', params) },
      {
        label: t('quickItems.title'),
        icon: 'flash-outline',
        onPress: () => navigate('QuickItems', params),
      },
      {
        label: t('moves.title'),
        icon: 'swap-horizontal',
        onPress: () => navigate('MoveEditor', params),
      },
      {
        label: t('corrections.title'),
        icon: 'calculator-outline',
        onPress: () => navigate('CorrectBalance', params),
      },
      canFinish && {
        label: t('finishing.title'),
        icon: 'trophy-outline',
        onPress: () => navigate('FinishGoal', params),
      },
      goal.archived
        ? {
            label: t(goal.reachedDate ? 'finishing.reopen' : 'goalDetail.unarchive'),
            icon: 'arrow-undo-outline',
            onPress: () => commit(unarchiveGoal(goal.id)),
          }
        : { label: t('goalDetail.archive'), icon: 'archive-outline', onPress: confirmArchive },
    ];
    showMenu({ title: goal.name, items: items.filter((item) => item !== false) });
  }

  return { label: t('goalDetail.menu'), icon: 'ellipsis-horizontal', onPress: openMenu };
}
