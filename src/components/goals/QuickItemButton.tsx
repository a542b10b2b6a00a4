import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SPACING } from '../../constants/tokens';
import { getSignedAmount } from '../../domain/records/record';
import type { QuickItem, RecordType } from '../../domain/types';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { postQuickItem } from '../../store/thunks/quickItemThunks';
import { deleteRecord } from '../../store/thunks/recordThunks';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { SpringTouchable } from '../common/SpringTouchable';

interface QuickItemButtonProps {
  item: QuickItem;
  currency: string;
}

export function QuickItemButton({ item, currency }: QuickItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const commit = useCommit();
  const showToast = useToast();
  const amount = useFormat().formatSignedMoney(getSignedAmount(item), currency);

  function handlePress(): void {
    playHaptic('tap');
    void commit(postQuickItem(item), (recordKey) =>
      showToast({
        message: t('quickItems.posted', { label: item.label, amount }),
        action: { label: t('common.undo'), onPress: () => commit(deleteRecord(recordKey)) },
      }),
    );
  }

  return (
    <SpringTouchable
      label={`${item.label} ${amount}`}
      onPress={handlePress}
      style={styles.button(item.type)}
    >
      <Row canWrap justify="space-between">
        <AppText variant="caption">{item.label}</AppText>
        <AppText variant="label" tone={item.type} isNumeric>
          {amount}
        </AppText>
      </Row>
    </SpringTouchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (type: RecordType) => ({
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: theme.tints[type],
  }),
}));
