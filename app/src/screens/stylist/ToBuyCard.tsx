import type { MissingSuggestion } from '@hemline/domain';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Badge, Icon, Stack, Text } from '@/components';
import { radius, space, themedStyles } from '@/theme';

export function ToBuyCard({ description, newOutfits }: MissingSuggestion) {
  const { t } = useTranslation('stylist');
  return (
    <AdaptiveRow gap="md" accessible testID="stylist-to-buy" style={useStyles().card}>
      <Icon glyph={ShoppingBag} colour="muted" />
      <Stack fill>
        <Text preset="label">{description}</Text>
        <Text preset="caption" colour="muted">
          {t('opens', { count: newOutfits })}
        </Text>
      </Stack>
      <Badge text={t('toBuy')} />
    </AdaptiveRow>
  );
}

const useStyles = themedStyles(colours => ({
  card: {
    padding: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.border,
    borderRadius: radius.md,
  },
}));
