import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADII } from '../../constants/theme';
import { useShoppingSummary } from '../../hooks/useShopping';
import { createStylesHook } from '../../hooks/useTheme';
import { ROUTES } from '../../navigation/routes';

/** Opens the shopping list. Hidden only while there is neither a project nor anything to buy. */
export function ShoppingBanner({ style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summary } = useShoppingSummary();
  if (!summary || summary.itemCount + summary.projectCount === 0) return null;

  const hasItems = summary.itemCount > 0;
  const color = hasItems ? 'link' : 'onSurfaceVariant';
  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTES.shoppingList)}
      style={[styles.banner, hasItems && styles.highlighted, style]}
    >
      <Icon name="cart-outline" color={color} />
      <Text variant="rowTitle" color={color} maxFontSizeMultiplier={1.4} style={styles.title}>
        {t('shopping.title')}
      </Text>
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4} style={styles.count}>
        {hasItems ? t('shopping.toBuy', { count: summary.itemCount }) : t('shopping.empty.title')}
      </Text>
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  highlighted: { backgroundColor: colors.primaryContainer },
  title: { flexGrow: 1, flexShrink: 1 },
  count: { flexShrink: 1, textAlign: 'right' },
}));
