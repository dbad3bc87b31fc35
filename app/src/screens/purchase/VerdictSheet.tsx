import {
  type Garment,
  isSized,
  teachableBrand,
  type Verdict,
  verdictSchema,
} from '@hemline/domain';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, Notice, Row, Sheet, showToast, Stack, Text } from '@/components';
import { useReportPurchase } from '@/queries/purchases';
import { useColours } from '@/theme';
import { FailureNotice } from '../shared/FailureNotice';
import { GarmentThumbnail } from '../shared/GarmentTile';

const ICONS = { kept: PackageCheck, tooSmall: Minimize2, tooLarge: Maximize2, otherReason: Undo2 };

interface Props {
  garment: Garment;
  open: boolean;
  onClose: () => void;
}

export function VerdictSheet({ garment, open, onClose }: Props) {
  const { t } = useTranslation('purchase');
  const { ink } = useColours();
  const report = useReportPurchase(garment.id);
  const brand = teachableBrand(garment) ?? '';
  const { boughtSize: size } = garment;
  const hasEffect = (verdict: Verdict) => verdict === 'kept' || brand !== '';

  const give = (verdict: Verdict) => {
    const onSuccess = () => {
      onClose();
      showToast(t(`verdict.${hasEffect(verdict) ? verdict : 'otherReason'}.done`, { brand }));
    };
    if (!report.isPending) report.mutate(verdict, { onSuccess });
  };

  return (
    <Sheet title={t('question')} testID="verdict-sheet" open={open} onClose={onClose}>
      <Stack gap="sm">
        <Row gap="md">
          <GarmentThumbnail garment={garment} width={48} />
          <Stack fill>
            <Text preset="action" numberOfLines={2}>
              {garment.name}
            </Text>
            {size !== null && (
              <Text preset="small" colour="muted">
                {t('inSize', { status: t('status.bought'), size })}
              </Text>
            )}
          </Stack>
        </Row>
        <Stack>
          {verdictSchema.options.map(verdict => (
            <ListRow
              key={verdict}
              icon={ICONS[verdict]}
              label={t(`verdict.${verdict}.label`)}
              description={
                hasEffect(verdict) ? t(`verdict.${verdict}.effect`, { brand }) : undefined
              }
              value={
                report.isPending &&
                report.variables === verdict && <ActivityIndicator aria-hidden color={ink} />
              }
              testID={`verdict-${verdict}`}
              onPress={() => give(verdict)}
            />
          ))}
        </Stack>
        {brand === '' && isSized(garment.category) && (
          <Notice message={t('noBrand')} testID="verdict-no-brand" />
        )}
        <FailureNotice error={report.error} testID="verdict-error" />
      </Stack>
    </Sheet>
  );
}
