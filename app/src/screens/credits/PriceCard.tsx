import { GOODS, percentSaved, type StoreProduct, unitPrice } from '@hemline/domain';
import { t } from 'i18next';
import { View } from 'react-native';
import { AdaptiveRow, Row, Stack, Tappable, Text, useIsLargeText } from '@/components';
import { radius, space, themedStyles } from '@/theme';

export function describeOffer(product: StoreProduct) {
  const goods = GOODS[product.id];
  const money = new Intl.NumberFormat(undefined, { style: 'currency', currency: product.currency });
  const price = money.format(product.price);
  const each = money.format(unitPrice(product));
  if (goods.kind === 'pack') {
    return {
      price,
      title: t('credits', { count: goods.credits }),
      note: t('credits:pack.each', { each }),
      action: t('credits:pack.buy', { count: goods.credits, price }),
    };
  }
  const term = goods.months === 12 ? 'yearly' : 'monthly';
  return {
    price,
    title: t(`credits:premium.${term}.title`),
    note: t(`credits:premium.${term}.note`, { each }),
    action: t(`credits:premium.${term}.buy`, { price }),
  };
}

interface Props {
  product: StoreProduct;
  onOffer: StoreProduct[];
  chosen: boolean;
  onPress: () => void;
}

export function PriceCard({ product, onOffer, chosen, onPress }: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { title, note, price } = describeOffer(product);
  const percent = percentSaved(product, onOffer);
  const saving = percent > 0 && t('credits:saving', { percent });

  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={[title, price, note, saving].filter(Boolean).join(', ')}
      testID={`product-${product.id}`}
      style={[styles.card, chosen && styles.chosen]}
      onPress={onPress}
    >
      <Row gap="md">
        <View style={[styles.radio, chosen && styles.radioOn]} />
        <AdaptiveRow fill gap="md">
          <Stack fill>
            <Text preset="strong">{title}</Text>
            <Text preset="small" colour="muted">
              {note}
            </Text>
          </Stack>
          <Stack align={isLargeText ? 'flex-start' : 'flex-end'}>
            <Text preset="strong">{price}</Text>
            {saving && (
              <Text preset="label" colour="positive">
                {saving}
              </Text>
            )}
          </Stack>
        </AdaptiveRow>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles(colours => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1.5,
    borderColor: colours.track,
    borderRadius: radius.lg,
  },
  chosen: { borderColor: colours.ink, backgroundColor: colours.panel },
  radio: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: colours.border,
    borderRadius: radius.round,
  },
  radioOn: { borderWidth: 7, borderColor: colours.ink },
}));
