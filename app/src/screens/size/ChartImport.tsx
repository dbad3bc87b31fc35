import { type ChartReading, type FoundChart, LIMITS } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Button, Field } from '@/components';
import { readChartPicture, readChartText } from '@/queries/shop';
import { readClipboard } from '@/services/clipboard';
import { requireOnline } from '@/services/connection';
import { Failure } from '@/services/failure';
import { discardCopy } from '@/services/pictures/files';
import { pickPicture } from '@/services/pictures/pick';
import { preparePicture } from '@/services/pictures/prepare';
import { FailureNotice } from '../shared/FailureNotice';
import { useChartChoice } from './useChartChoice';

async function fromPicture(): Promise<FoundChart[]> {
  requireOnline();
  const raw = await pickPicture('gallery');
  if (!raw) return [];
  const { uri, bytes } = await preparePicture(raw, 'garment');
  discardCopy(uri);
  return readChartPicture({ bytes });
}

async function fromText(text: string): Promise<FoundChart[]> {
  if (text.length > LIMITS.pastedCharacters) throw new Failure('chart_too_long');
  return text.trim() === '' ? [] : readChartText(text);
}

/** Fills a chart from the clipboard or a picture. Unreadable text stays on show to be mended. */
export function ChartImport({ onRead }: { onRead: (reading: ChartReading) => void }) {
  const { t } = useTranslation('size');
  const [text, setText] = useState<string | null>(null);
  const choice = useChartChoice(chosen => {
    setText(null);
    onRead(chosen);
  });
  const reading = useMutation({
    mutationFn: async (source: 'picture' | 'clipboard' | 'field') => {
      if (source === 'picture') return fromPicture();
      const pasted = (source === 'clipboard' && (await readClipboard())) || (text ?? '');
      setText(pasted);
      return fromText(pasted);
    },
    onSuccess: charts => {
      if (charts.length > 0) choice.offer(charts);
    },
  });
  const buttonFor = (source: NonNullable<typeof reading.variables>) =>
    ({
      kind: 'outline',
      compact: true,
      label: t(`import.${source}`),
      testID: `chart-from-${source}`,
      busy: reading.isPending && reading.variables === source,
      onPress: () => reading.mutate(source),
    }) as const;

  return (
    <>
      <AdaptiveRow gap="sm" align="stretch">
        <Button {...buttonFor('clipboard')} fill icon={ClipboardPaste} />
        <Button {...buttonFor('picture')} fill icon={ScanText} />
      </AdaptiveRow>
      <FailureNotice error={reading.error} testID="chart-import-error" />
      {text !== null && (
        <>
          <Field
            label={t('import.text')}
            placeholder={t('import.example')}
            testID="chart-text"
            multiline
            numberOfLines={6}
            autoCorrect={false}
            value={text}
            onChangeText={setText}
          />
          <Button {...buttonFor('field')} disabled={text.trim() === ''} />
        </>
      )}
      {choice.sheet}
    </>
  );
}
