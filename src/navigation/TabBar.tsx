import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { BORDERS, MAX_FONT_SIZES, SPACING } from '../constants/tokens';
import type { TabParamList } from '../screens/routes';

const TAB_ICONS = {
  Goals: 'flag',
  Calendar: 'calendar',
  Reports: 'stats-chart',
  Settings: 'settings',
} as const;

/** Replaces the default bar, whose fixed height clips scaled labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="navigation" style={styles.bar(insets.bottom)}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isActive = index === state.index;
          const tone = isActive ? 'accent' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} tone={tone} />
              <AppText
                variant={isActive ? 'smallStrong' : 'small'}
                tone={tone}
                maxFontSize={MAX_FONT_SIZES.compact}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (paddingBottom: number) => ({
    paddingBottom,
    borderTopWidth: BORDERS.rule,
    borderTopColor: theme.colors.divider,
    backgroundColor: theme.colors.page,
  }),
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },
}));
