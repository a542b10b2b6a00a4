import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../constants/tokens';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { HighlightedText } from './HighlightedText';

interface MemoLinkProps {
  url: string;
}

export function MemoLink({ url }: MemoLinkProps): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const showToast = useToast();
  return (
    <Touchable
      role="link"
      label={url}
      onPress={() => openUrl(url).catch(() => showToast({ message: t('records.linkFailed') }))}
      style={styles.link}
    >
      <Icon name="link" tone="accent" isSmall />
      <AppText variant="caption" tone="accent" numberOfLines={1} style={styles.url}>
        <HighlightedText text={url} />
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  url: { textDecorationLine: 'underline' },
});
