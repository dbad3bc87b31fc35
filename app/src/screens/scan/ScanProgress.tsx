import type { ScanJob } from '@hemline/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  GridIntro,
  ProgressBar,
  Screen,
  Steps,
  Text,
  TileFace,
  TileGrid,
} from '@/components';
import { ConnectionNotice } from '../shared/FailureNotice';
import { PieceFace } from './PieceTile';

/** Blank tiles that stand for the pieces until they have been counted. */
const PLACES = 6;

interface Props {
  header: ReactNode;
  job: Pick<ScanJob, 'status' | 'expected' | 'detected'>;
  /** The share of the video uploaded. */
  sent: number;
  onCancel: () => void;
}

export function ScanProgress({
  header,
  job: { status, expected, detected },
  sent,
  onCancel,
}: Props) {
  const { t } = useTranslation('scan');
  const uploading = status === 'uploading';
  const steps = [
    uploading
      ? t('steps.uploadingShare', { percent: Math.floor(sent * 100) })
      : t('steps.uploading'),
    expected
      ? t('steps.cutting', { done: detected.length, count: expected })
      : t('steps.analysing'),
    t('steps.review'),
  ];
  const places = Array.from({ length: expected ?? PLACES }, (_, place) => ({
    id: String(place),
    path: detected[place]?.imageUrl,
  }));
  const share = (sent + (expected ? 1 + detected.length / expected : 0)) / 3;

  return (
    <Screen
      testID="scan-progress"
      layout="fill"
      header={header}
      footer={
        <>
          <ConnectionNotice message={t('offlineMidway')} />
          <Button kind="outline" label={t('cancel')} testID="scan-cancel" onPress={onCancel} />
        </>
      }
    >
      <TileGrid
        testID="scan-arrivals"
        items={places}
        columns={3}
        ListHeaderComponent={
          <GridIntro>
            <ProgressBar label={t('title')} share={share} />
            <Steps steps={steps} current={uploading ? 0 : 1} testID="scan-steps" />
            <Text preset="small" colour="muted">
              {t(uploading ? 'stay' : 'mayLeave')}
            </Text>
          </GridIntro>
        }
        renderTile={({ path }) =>
          path ? (
            <PieceFace path={path} />
          ) : (
            <View style={{ opacity: 0.35 }}>
              <TileFace uri={undefined} />
            </View>
          )
        }
      />
    </Screen>
  );
}
