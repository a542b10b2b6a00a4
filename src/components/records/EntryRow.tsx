import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RECORD_KIND_ICONS } from '../../constants/emoji';
import { SPACING } from '../../constants/tokens';
import { parseMemo } from '../../domain/records/memoLinks';
import { getSignedAmount } from '../../domain/records/record';
import type { GoalRecord, RecordKind } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { selectCategory, selectGoal } from '../../store/selectors/baseSelectors';
import { AppText } from '../common/AppText';
import { EmojiDisc } from '../common/EmojiDisc';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { HighlightedText } from './HighlightedText';
import { MemoLink } from './MemoLink';

/** The fields that records, rules and quick items can all be shown by. */
type Entry = Pick<GoalRecord, 'goalId' | 'type' | 'amountMinor' | 'categoryId' | 'memo'> & {
  kind?: RecordKind;
};

interface EntryRowProps {
  entry: Entry;
  /** Shown after the category. */
  tag?: string;
  /** Shown under the amount. */
  amountCaption?: string;
  showsGoal?: boolean;
  isMuted?: boolean;
  onPress: () => void;
}

// Below this text width, the amount moves to its own line.
const MIN_TEXT_WIDTH = 96;

export function EntryRow({
  entry,
  tag,
  amountCaption,
  showsGoal,
  isMuted,
  onPress,
}: EntryRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormat();
  const isLargeText = useIsLargeText();
  const goal = useAppSelector((state) => selectGoal(state, entry.goalId));
  const category = useAppSelector((state) => selectCategory(state, entry.categoryId));
  if (!goal) return null;

  const { kind = 'regular', type } = entry;
  const memo = parseMemo(entry.memo);
  const categoryText =
    category?.name ?? t(kind === 'regular' ? `records.types.${type}` : `records.kinds.${kind}`);
  const title = memo.text || categoryText;
  const subtitleCategory = memo.text && categoryText;
  const subtitle = [subtitleCategory, showsGoal && goal.name, tag].filter(Boolean).join(' · ');
  const amount = formatSignedMoney(getSignedAmount(entry), goal.currency);

  return (
    <>
      <Touchable
        label={[title, subtitle, amount, amountCaption].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        {!isLargeText && (
          <EmojiDisc emoji={category?.icon ?? RECORD_KIND_ICONS[kind]} color={category?.colorHex} />
        )}
        <Row isFlexible canWrap justify="space-between">
          <View style={styles.text(isLargeText)}>
            <AppText tone={isMuted ? 'muted' : 'text'} numberOfLines={2}>
              <HighlightedText text={title} />
            </AppText>
            {subtitle !== '' && (
              <AppText variant="caption" tone="muted" numberOfLines={2}>
                <HighlightedText text={subtitleCategory} />
                {subtitle.slice(subtitleCategory.length)}
              </AppText>
            )}
          </View>
          <View style={styles.figures(isLargeText)}>
            <AppText variant="subheading" tone={isMuted ? 'muted' : type} isNumeric>
              {amount}
            </AppText>
            {amountCaption !== undefined && (
              <AppText variant="small" tone="muted">
                {amountCaption}
              </AppText>
            )}
          </View>
        </Row>
      </Touchable>
      {memo.urls.map((url) => (
        <MemoLink key={url} url={url} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: (isStacked: boolean) => ({
    flexGrow: 1,
    flexBasis: isStacked ? '100%' : MIN_TEXT_WIDTH,
    paddingLeft: isStacked ? 0 : SPACING.xs,
  }),
  figures: (isStacked: boolean) => ({
    maxWidth: '100%',
    alignItems: isStacked ? 'flex-start' : 'flex-end',
  }),
});
