import type { Category, WornPiece } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Section } from '@/components';

interface Props {
  /** What the model in the photo wears. */
  pieces: WornPiece[];
  value: Category;
  onChange: (piece: WornPiece) => void;
}

export function PieceChoice({ pieces, value, onChange }: Props) {
  const { t } = useTranslation(['cutout', 'garment']);
  if (pieces.length < 2) return null;
  return (
    <Section title={t('piece')}>
      <ChipGroup label={t('piece')}>
        {pieces.map(piece => (
          <Chip
            key={piece}
            label={t(`garment:category.${piece}`)}
            testID={`cutout-piece-${piece}`}
            selected={piece === value}
            onPress={() => {
              if (piece !== value) onChange(piece);
            }}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
