import { type Garment, sizesToDraw } from '@hemline/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, IconButton, Row, Stack, Text } from '@/components';
import { useSizeAdvice } from '@/queries/sizeAdvice';
import { type ColourRole, space, themedStyles } from '@/theme';
import { GarmentThumbnail } from '../shared/GarmentTile';
import { useAdviceText } from '../size/useAdviceText';

interface Props {
  garment: Garment;
  /** Only the first piece is drawn in several sizes. */
  leads: boolean;
  onEdit: () => void;
  onAdjust: () => void;
  onRemove?: () => void;
}

export function PieceRow({ garment, leads, onEdit, onAdjust, onRemove }: Props) {
  const { t } = useTranslation('tryOn');
  const styles = useStyles();
  const { name } = garment;
  return (
    <AdaptiveRow gap="md" testID="try-on-piece" style={styles.row}>
      {onRemove && <GarmentThumbnail garment={garment} width={44} />}
      <Stack fill>
        <Text preset="action" numberOfLines={2}>
          {name}
        </Text>
        {useNotes(garment, leads).map(({ text, colour }) => (
          <Text key={text} preset="small" colour={colour}>
            {text}
          </Text>
        ))}
      </Stack>
      <Row style={styles.tools}>
        {!onRemove && (
          <IconButton
            kind="bare"
            icon={Pencil}
            label={t('piece.edit', { name })}
            testID="try-on-edit"
            onPress={onEdit}
          />
        )}
        <IconButton
          kind="bare"
          icon={Scissors}
          label={t('piece.adjust', { name })}
          testID="try-on-adjust"
          onPress={onAdjust}
        />
        {onRemove && (
          <IconButton
            kind="bare"
            icon={X}
            label={t('piece.remove', { name })}
            testID="try-on-remove"
            onPress={onRemove}
          />
        )}
      </Row>
    </AdaptiveRow>
  );
}

/** How the piece will be shown, and the advice behind that. */
function useNotes(garment: Garment, leads: boolean): { text: string; colour: ColourRole }[] {
  const { t } = useTranslation('tryOn');
  const { advice } = useSizeAdvice(garment);
  const adviceText = useAdviceText(garment);
  const { placement } = garment.cutout;

  if (placement === 'undrawable') return [{ text: t('piece.undrawable'), colour: 'danger' }];
  if (placement === 'besideFeet') return [{ text: t('piece.besideFeet'), colour: 'warning' }];
  if (!adviceText) return [{ text: t('piece.toScale'), colour: 'muted' }];

  const sizes = sizesToDraw(garment, advice)
    .slice(0, leads ? undefined : 1)
    .sort((a, b) => (a.draw.stepsFromRecommended ?? 0) - (b.draw.stepsFromRecommended ?? 0))
    .flatMap(({ size }) => size ?? []);
  if (sizes.length === 0) return [{ text: t('piece.noChart'), colour: 'muted' }];
  return [
    { text: adviceText.title, colour: advice.kind === 'recommended' ? 'positive' : 'warning' },
    {
      text: t('piece.sizes', { count: sizes.length, sizes: sizes.join(',\u00a0') }),
      colour: 'muted',
    },
  ];
}

const useStyles = themedStyles(colours => ({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colours.track },
  tools: { marginHorizontal: -space.md },
}));
