import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { AppTheme } from '../../constants/themes';
import { RADII, SPACING } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useFontScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: keyof AppTheme['tints'];
  /** Announces the message to screen readers. */
  isAlert?: boolean;
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'accent',
  isAlert = false,
}: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Row role={isAlert ? 'alert' : undefined} style={styles.notice(tone)}>
      {!isLargeText && <Icon name={icon} tone={tone} isSmall />}
      <AppText variant="label" tone={tone}>
        {message}
      </AppText>
    </Row>
  );
}

export function ErrorNotice({ message }: Pick<NoticeProps, 'message'>): ReactElement {
  return <Notice message={message} icon="alert-circle-outline" tone="expense" isAlert />;
}

const styles = StyleSheet.create((theme) => ({
  notice: (tone: keyof AppTheme['tints']) => ({
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: theme.tints[tone],
  }),
}));
