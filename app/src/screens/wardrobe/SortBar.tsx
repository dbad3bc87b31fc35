import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipGroup, Row, Sheet, Text } from '@/components';
import { space } from '@/theme';
import { type Order, ORDER_NAMES } from './browse';

interface Props {
  shown: number;
  total: number;
  order: Order;
  onChange: (order: Order) => void;
}

/** How many garments the grid has, and the order that they are in. */
export function SortBar({ shown, total, order, onChange }: Props) {
  const { t } = useTranslation('wardrobe');
  const [open, setOpen] = useState(false);
  return (
    <Row justify="space-between" wrap style={{ paddingLeft: space.sm }}>
      <Text preset="small" colour="muted" aria-live="polite" testID="wardrobe-count">
        {t(shown === total ? 'pieces' : 'piecesOf', { shown, count: total })}
      </Text>
      <Button
        kind="quiet"
        compact
        icon={ArrowUpDown}
        label={t(`order.${order}`)}
        testID="wardrobe-sort"
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('sort')} testID="sort-sheet" open={open} onClose={() => setOpen(false)}>
        <ChipGroup label={t('sort')}>
          {ORDER_NAMES.map(name => (
            <Chip
              key={name}
              label={t(`order.${name}`)}
              testID={`sort-${name}`}
              selected={name === order}
              onPress={() => {
                onChange(name);
                setOpen(false);
              }}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </Row>
  );
}
