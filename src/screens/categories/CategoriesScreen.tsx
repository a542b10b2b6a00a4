import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '../../components/common/Card';
import { EmojiDisc } from '../../components/common/EmojiDisc';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { Column } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { LIST_CONTENT_STYLE } from '../../components/common/ScrollContent';
import { RADII, SPACING } from '../../constants/tokens';
import { listCategoriesForType, OTHER_CATEGORY_ID } from '../../domain/categories/categoryRules';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCategories } from '../../store/selectors/baseSelectors';
import type { RouteProps } from '../routes';

export function CategoriesScreen({ navigation }: RouteProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategories);

  return (
    <Screen title={t('categories.title')}>
      <ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
        <Column gap="md">
          {(['expense', 'saving'] as const).map((kind) => (
            <Card key={kind} title={t(`categories.kinds.${kind}`)}>
              <View>
                {listCategoriesForType(categories, kind)
                  .filter((category) => category.kind === kind)
                  .map(({ id, name, icon, colorHex }) => (
                    <ListRow
                      key={id}
                      leading={<EmojiDisc emoji={icon} color={colorHex} />}
                      trailing={<View style={styles.swatch(colorHex)} />}
                      title={name}
                      description={id === OTHER_CATEGORY_ID ? t('categories.otherHint') : undefined}
                      onPress={() => navigation.navigate('CategoryEditor', { categoryId: id })}
                    />
                  ))}
              </View>
            </Card>
          ))}
        </Column>
      </ScrollView>
      <FloatingAddButton
        label={t('categories.add')}
        onPress={() => navigation.navigate('CategoryEditor', {})}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  swatch: (backgroundColor: string) => ({
    backgroundColor,
    width: SPACING.md,
    height: SPACING.md,
    borderRadius: RADII.circle,
  }),
});
