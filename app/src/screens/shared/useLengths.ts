import { lengthIn } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/queries/profile';
import { heightNotation } from './lengthText';

/** The owner's unit, and stored lengths written in it: "92.5 cm", "36.4 in", "5′ 7″". */
export function useLengths() {
  const { t } = useTranslation();
  const unit = useProfile().data?.units ?? 'cm';
  const formatLength = (cm: number): string => t(`length.${unit}`, { value: lengthIn(unit, cm) });
  const formatHeight = (cm: number) =>
    unit === 'cm' ? formatLength(cm) : heightNotation.write(cm, unit);
  return { unit, formatLength, formatHeight };
}
