import type { TryOn, TryOnResult } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Columns from 'lucide-react-native/icons/columns-2';
import Share from 'lucide-react-native/icons/share';
import SquareSplit from 'lucide-react-native/icons/square-split-horizontal';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, IconButton, PhotoStage, Row, Stack } from '@/components';
import { usePicture } from '@/queries/pictures';
import { shareJpeg } from '@/services/pictures/files';
import { space } from '@/theme';
import { toastFailure } from '../shared/FailureNotice';
import { QueryState } from '../shared/QueryState';
import { BeforeAfterSlider } from './BeforeAfterSlider';
import { SideBySide } from './SideBySide';
import { describeLook, useResultPicture } from './useResultPicture';

interface Props {
  tryOn: TryOn;
  result: TryOnResult;
  before: string | null | undefined;
  /** Given where the picture is narrower than the screen. */
  width?: number;
}

/** The try-on against the photo it was made from, with the tools for looking closer. */
export function Comparison({ tryOn, result, before, width }: Props) {
  const { t } = useTranslation('result');
  const navigation = useNavigation();
  const [sideBySide, setSideBySide] = useState(false);
  const picture = useResultPicture(result);
  const after = picture.data;
  const label = describeLook(tryOn);
  // One framing for every size, so that only the garment changes between them.
  const [framing = result] = tryOn.results;

  if (!after || before === undefined) {
    return (
      <PhotoStage uri={undefined}>
        <QueryState query={picture} />
      </PhotoStage>
    );
  }

  const narrow = width !== undefined && !sideBySide;
  const pair = before === null ? null : { before, after, label, framing };
  return (
    <Row fill gap="sm" align="stretch" justify="center">
      <View style={narrow ? { width } : styles.wide}>
        {!pair && <PhotoStage uri={after} label={label} framing={framing} testID="result-alone" />}
        {pair && (sideBySide ? <SideBySide {...pair} /> : <BeforeAfterSlider {...pair} />)}
        {tryOn.quality === 'hd' && (result.hdPath ?? tryOn.stage) !== null && (
          <View style={styles.quality}>
            <Badge
              on="photo"
              text={t(result.hdPath ? 'hd' : 'sharpening')}
              testID="result-quality"
            />
          </View>
        )}
      </View>
      <Stack
        gap="xs"
        justify="flex-end"
        style={[!narrow && styles.toolsOver, sideBySide && styles.toolsInRow]}
      >
        <IconButton
          icon={Share}
          label={t('share')}
          testID="result-share"
          onPress={() => void shareJpeg(after).catch(toastFailure)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('zoom')}
          testID="result-zoom"
          onPress={() => navigation.navigate('Zoom', { id: tryOn.id, path: result.path })}
        />
        {pair && (
          <IconButton
            icon={sideBySide ? SquareSplit : Columns}
            label={t(sideBySide ? 'overlaid' : 'sideBySide')}
            testID="result-layout"
            onPress={() => setSideBySide(!sideBySide)}
          />
        )}
      </Stack>
      {tryOn.results.map(({ path }) => (
        <Download key={path} path={path} />
      ))}
    </Row>
  );
}

/** Fetches a size before it is chosen, so that switching is instant and works offline. */
function Download({ path }: { path: string }) {
  usePicture(path);
  return null;
}

const styles = StyleSheet.create({
  wide: { flex: 1 },
  toolsOver: { position: 'absolute', right: space.sm, bottom: space.sm },
  toolsInRow: { flexDirection: 'row' },
  quality: { position: 'absolute', left: space.sm, bottom: space.sm, pointerEvents: 'none' },
});
