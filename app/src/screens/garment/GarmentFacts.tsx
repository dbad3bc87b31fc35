import { type Garment, seasonSchema } from '@hemline/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { ListRow, Row, Stack, Swatch } from '@/components';
import { colourLabel, occasionLabel } from './labels';

export function GarmentFacts({ garment }: { garment: Garment }) {
  const { t } = useTranslation('garment');
  const { colours, seasons, occasions, wearCount, lastWornOn } = garment;

  const material = garment.material.replace(/^./, first => first.toUpperCase());
  const facts = {
    category: t(`category.${garment.category}`),
    material: garment.materialConfirmed || !material ? material : t('guessed', { material }),
    colours: colours.length > 0 && (
      <Row accessible role="img" aria-label={colours.map(colourLabel).join(', ')} gap="xs">
        {colours.map(colour => (
          <Swatch key={colour} colour={colour} size={24} />
        ))}
      </Row>
    ),
    seasons:
      seasons.length === seasonSchema.options.length
        ? t('allYear')
        : seasonSchema.options
            .flatMap(season => (seasons.includes(season) ? t(`season.${season}`) : []))
            .join(', '),
    occasions: occasions.map(occasionLabel).join(', '),
    worn: lastWornOn
      ? t('worn', { count: wearCount, date: format(parseISO(lastWornOn), 'd MMM yyyy') })
      : t('neverWorn'),
  };

  return (
    <Stack>
      {(Object.keys(facts) as (keyof typeof facts)[]).map(fact => (
        <ListRow
          key={fact}
          label={t(`field.${fact}`)}
          testID={`garment-fact-${fact}`}
          value={facts[fact] || t('notSet')}
        />
      ))}
    </Stack>
  );
}
