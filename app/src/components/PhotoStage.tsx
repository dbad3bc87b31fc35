import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';
import { Picture } from './Picture';
import { type Framing, Portrait } from './Portrait';

const BLUR = 40;

interface Props {
  uri: string | undefined;
  /** The photo to blur, where that should stay the same as `uri` changes. */
  backdrop?: string;
  /** Given where the photo may be cropped beside the person in it. */
  framing?: Framing;
  label?: string;
  testID?: string;
  onLoad?: ImageProps['onLoad'];
  /** Laid over the photo. */
  children?: ReactNode;
}

/** Shows a photo of any shape in the room available, on a blur of itself. */
export function PhotoStage({
  uri,
  backdrop = uri,
  framing,
  label,
  testID,
  onLoad,
  children,
}: Props) {
  const styles = useStyles();
  const photo = { uri, label, onLoad };
  return (
    <View testID={testID} style={styles.stage}>
      <View style={styles.blur}>
        <Picture uri={backdrop} contentFit="cover" blurRadius={BLUR} />
      </View>
      {framing ? (
        <Portrait {...photo} framing={framing} />
      ) : (
        <Picture {...photo} contentFit="contain" />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  stage: { flex: 1, borderRadius: radius.lg, backgroundColor: colours.panel, overflow: 'hidden' },
  blur: { position: 'absolute', inset: -BLUR, opacity: 0.7 },
}));
