import type { Crop } from '@hemline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  AspectFit,
  Button,
  DragHandle,
  Header,
  NudgeBar,
  Picture,
  Screen,
  type Size,
  type Spot,
  useAndroidBack,
} from '@/components';
import type { PreparedPicture } from '@/services/pictures/prepare';
import { margin, overPhoto, radius, space, themedStyles } from '@/theme';

const CORNERS = [
  { across: 'left', down: 'top' },
  { across: 'right', down: 'top' },
  { across: 'left', down: 'bottom' },
  { across: 'right', down: 'bottom' },
] as const;
type Corner = (typeof CORNERS)[number];

/** The least share of the screenshot's width or height that a crop keeps. */
const LEAST = 0.08;

function withCorner(crop: Crop, { across, down }: Corner, { x, y }: Spot): Crop {
  const within = (share: number, min: number, max: number) =>
    Math.min(Math.max(share, min, 0), Math.max(max, 0), 1);
  return {
    ...crop,
    [across]:
      across === 'left' ? within(x, 0, crop.right - LEAST) : within(x, crop.left + LEAST, 1),
    [down]: down === 'top' ? within(y, 0, crop.bottom - LEAST) : within(y, crop.top + LEAST, 1),
  };
}

interface Props {
  screenshot: PreparedPicture;
  initial: Crop;
  onChange: (crop: Crop) => void;
  onClose: () => void;
}

export function CropEditor({ screenshot, initial, onChange, onClose }: Props) {
  const { t } = useTranslation(['shop', 'common']);
  const styles = useStyles();
  const [crop, setCrop] = useState(initial);
  const [selected, setSelected] = useState<Corner>();
  useAndroidBack(true, onClose);

  const nameOf = ({ across, down }: Corner) => t(`crop.corner.${down}.${across}`);
  const move = (corner: Corner, to: Spot) => setCrop(current => withCorner(current, corner, to));
  const finish = () => {
    onChange(crop);
    onClose();
  };

  return (
    <Screen
      testID="crop-screen"
      layout="fill"
      header={<Header title={t('crop.title')} onBack={onClose} />}
      footer={
        <>
          <NudgeBar
            testID="crop-nudge"
            hint={t('crop.hint')}
            selected={
              selected && {
                name: nameOf(selected),
                at: { x: crop[selected.across], y: crop[selected.down] },
                onMove: to => move(selected, to),
              }
            }
          />
          <Button label={t('common:done')} testID="crop-done" onPress={finish} />
        </>
      }
    >
      <View style={styles.paper}>
        <AspectFit aspect={screenshot.width / screenshot.height} testID="crop-canvas">
          {({ width, height }) => (
            <>
              <Picture uri={screenshot.uri} label={t('crop.screenshot')} contentFit="fill" />
              <Frame crop={crop} width={width} height={height} />
              {CORNERS.map(corner => (
                <DragHandle
                  key={nameOf(corner)}
                  label={nameOf(corner)}
                  testID={`crop-${corner.down}-${corner.across}`}
                  at={{ x: crop[corner.across] * width, y: crop[corner.down] * height }}
                  selected={corner === selected}
                  onSelect={() => setSelected(corner)}
                  onMove={({ x, y }) => move(corner, { x: x / width, y: y / height })}
                />
              ))}
            </>
          )}
        </AspectFit>
      </View>
    </Screen>
  );
}

/** Dims all that is outside the crop. */
function Frame({ crop, width, height }: Size & { crop: Crop }) {
  const inside = `M${crop.left * width},${crop.top * height} H${crop.right * width} V${crop.bottom * height} H${crop.left * width} Z`;
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={`M0,0 H${width} V${height} H0 Z ${inside}`}
        fill={overPhoto.scrim}
        fillRule="evenodd"
      />
      <Path
        d={inside}
        fill="none"
        stroke={overPhoto.thread}
        strokeWidth={2}
        strokeDasharray="6 6"
      />
    </Svg>
  );
}

const useStyles = themedStyles(colours => ({
  paper: {
    flex: 1,
    marginHorizontal: margin.pictures,
    padding: space.xl,
    borderRadius: radius.lg,
    backgroundColor: colours.panel,
  },
}));
