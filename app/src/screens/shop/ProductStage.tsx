import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Sweep } from '@/components';
import { radius, space, themedStyles } from '@/theme';

interface Props {
  /** The picture's own, so that one of any shape seems to fill the stage. */
  backdrop: string;
  busy: boolean;
  children: ReactNode;
}

/** Holds a product's picture while it is checked and cut out. */
export function ProductStage({ backdrop, busy, children }: Props) {
  const { t } = useTranslation('shop');
  const styles = useStyles();
  return (
    <View style={[styles.stage, { backgroundColor: backdrop }]}>
      {children}
      {busy && (
        <>
          <Sweep />
          <View role="status" style={styles.status}>
            <Badge on="photo" text={t('progress.saving')} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  stage: {
    aspectRatio: 1.1,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.track,
    overflow: 'hidden',
  },
  status: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
}));
