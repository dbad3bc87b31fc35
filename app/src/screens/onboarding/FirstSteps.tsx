import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Header, Row } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { currentProfileId } from '@/queries/cache/account';
import { changeDeviceRecord } from '@/stores/deviceRecord';
import { margin, radius, space, themedStyles } from '@/theme';
import { MeasurementsFlow } from '../measurements/MeasurementsFlow';
import { PhotoFlow } from '../photo/PhotoFlow';
import { leaveIfAgreed } from '../shared/useLeaveGuard';

const STEPS = [1, 2];

const finish = () => changeDeviceRecord(currentProfileId(), () => ({ onboarded: true }));

export function FirstPhotoScreen({ navigation }: ScreenProps<'FirstPhoto'>) {
  const next = () => navigation.navigate('FirstMeasurements');
  return <PhotoFlow header={<StepHeader step={1} />} onSaved={next} onContinue={next} />;
}

export function FirstMeasurementsScreen({ navigation }: ScreenProps<'FirstMeasurements'>) {
  const renderHeader = (unsaved: boolean) => (
    <StepHeader step={2} unsaved={unsaved} onBack={() => navigation.popTo('FirstPhoto')} />
  );
  return <MeasurementsFlow renderHeader={renderHeader} fromNewPhoto onSaved={finish} />;
}

interface HeaderProps {
  step: number;
  unsaved?: boolean;
  onBack?: () => void;
}

function StepHeader({ step, unsaved, onBack }: HeaderProps) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <>
      <Header
        title={t('step', { step, steps: STEPS.length })}
        onBack={onBack}
        trailing={
          <Button
            kind="quiet"
            compact
            label={t('later')}
            testID="onboarding-later"
            onPress={unsaved ? () => void leaveIfAgreed(finish) : finish}
          />
        }
      />
      <Row gap="xs" style={styles.bar}>
        {STEPS.map(each => (
          <View key={each} style={[styles.segment, each <= step && styles.reached]} />
        ))}
      </Row>
    </>
  );
}

const useStyles = themedStyles(colours => ({
  bar: { paddingHorizontal: margin.text, paddingBottom: space.md },
  segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colours.track },
  reached: { backgroundColor: colours.ink },
}));
