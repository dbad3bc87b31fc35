import { LIMITS, problemTextSchema } from '@hemline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AdaptiveRow,
  Button,
  FormField,
  Header,
  Intro,
  Panel,
  Screen,
  Section,
  showToast,
  Text,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useReportProblem } from '@/queries/account';
import { deviceDetails } from '@/services/device';
import { FailureNotice } from '../shared/FailureNotice';
import { useLeaveGuard } from '../shared/useLeaveGuard';

const formSchema = z.object({ text: problemTextSchema });
const DETAILS = ['model', 'system', 'app'] as const;

export function ReportScreen({ navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation('profile', { keyPrefix: 'report' });
  const [requestId] = useState(() => randomUUID());
  const [device] = useState(deviceDetails);
  const report = useReportProblem();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: '' },
    resolver: zodResolver(formSchema, {
      error: ({ code }) =>
        t(code === 'too_big' ? 'tooLong' : 'missing', { most: LIMITS.messageCharacters }),
    }),
  });
  const release = useLeaveGuard(formState.isDirty, {
    title: t('leave.title'),
    body: t('leave.body'),
  });

  const onSuccess = () => {
    release();
    showToast(t('sent'));
    navigation.goBack();
  };
  const send = handleSubmit(({ text }) => report.mutate({ requestId, text }, { onSuccess }));

  return (
    <Screen
      testID="report-screen"
      header={<Header onBack={() => navigation.goBack()} />}
      footer={
        <>
          <FailureNotice error={report.error} testID="report-error" />
          <Button
            label={t('action')}
            testID="report-send"
            busy={report.isPending}
            onPress={() => void send()}
          />
        </>
      }
    >
      <Intro title={t('title')} body={t('body')} />
      <FormField
        control={control}
        name="text"
        label={t('field')}
        testID="report-text"
        multiline
        numberOfLines={6}
      />
      <Section title={t('attached')}>
        <Panel testID="report-device">
          {DETAILS.map(detail => (
            <AdaptiveRow
              key={detail}
              accessible
              gap="sm"
              align="flex-start"
              justify="space-between"
            >
              <Text preset="small" colour="muted">
                {t(`device.${detail}`)}
              </Text>
              <Text preset="label" style={{ flexShrink: 1 }}>
                {device[detail]}
              </Text>
            </AdaptiveRow>
          ))}
        </Panel>
      </Section>
    </Screen>
  );
}
