import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Sweep } from '@/components';
import { radius, space, themedStyles } from '@/theme';

/** The paper that a product's picture lies on while it is checked and cut out. */
export function ProductStage({ busy, children }: { busy: boolean; children: ReactNode }) {
  const { t } = useTranslation('shop');
  const styles = useStyles();
  return (
    <View style={styles.stage}>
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
    backgroundColor: colours.track,
    overflow: 'hidden',
  },
  status: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
}));
