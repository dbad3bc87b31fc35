import { type Garment, siteOf } from '@hemline/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Icon, IconButton, Panel, Row, Stack, Text } from '@/components';
import { toastFailure } from '../shared/FailureNotice';
import { BoughtSizeForm } from './BoughtSizeForm';
import { VerdictSheet } from './VerdictSheet';

const ICONS = { wishlist: Heart, bought: Package, kept: PackageCheck, returned: Undo2 };

/** A shop piece's way from the wishlist to the wardrobe, or back to the shop. */
export function PurchasePanel({ garment }: { garment: Garment }) {
  const { t } = useTranslation('purchase');
  const [asking, setAsking] = useState<'size' | 'verdict' | null>(null);
  const { status, boughtSize, productUrl } = garment;
  if (status === 'owned') return null;

  const state = t(`status.${status}`);
  const close = () => setAsking(null);
  const sizeButton = { kind: 'outline', compact: true, onPress: () => setAsking('size') } as const;
  const actions = {
    wishlist: <Button {...sizeButton} label={t('bought')} testID="purchase-bought" />,
    returned: <Button {...sizeButton} label={t('boughtAgain')} testID="purchase-bought" />,
    kept: null,
    bought: (
      <>
        <Text preset="small" colour="muted">
          {t('awaiting')}
        </Text>
        <Stack>
          <Button
            kind="outline"
            compact
            label={t('question')}
            testID="purchase-verdict"
            onPress={() => setAsking('verdict')}
          />
          <Button
            {...sizeButton}
            kind="quiet"
            label={t('changeSize')}
            testID="purchase-change-size"
          />
        </Stack>
      </>
    ),
  };

  return (
    <Panel testID="purchase">
      <Row gap="md">
        <Icon glyph={ICONS[status]} />
        <Stack fill>
          <Text preset="strong" testID="purchase-status">
            {boughtSize === null ? state : t('inSize', { status: state, size: boughtSize })}
          </Text>
          {productUrl !== null && (
            <Text preset="small" colour="muted" numberOfLines={1}>
              {siteOf(productUrl)}
            </Text>
          )}
        </Stack>
        {productUrl !== null && (
          <IconButton
            kind="flat"
            icon={ExternalLink}
            label={t('openShop', { site: siteOf(productUrl) })}
            testID="purchase-open-shop"
            onPress={() => void Linking.openURL(productUrl).catch(toastFailure)}
          />
        )}
      </Row>
      {asking === 'size' ? <BoughtSizeForm garment={garment} onClose={close} /> : actions[status]}
      <VerdictSheet garment={garment} open={asking === 'verdict'} onClose={close} />
    </Panel>
  );
}
