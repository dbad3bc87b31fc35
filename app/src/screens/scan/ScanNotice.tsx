import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useOpenScan } from '@/queries/scans';

/** The way back to a scan that the owner has walked away from. */
export function ScanNotice() {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const job = useOpenScan().data;
  if (!job) return null;

  const { status, detected } = job;
  const stage = status === 'review' || status === 'failed' ? status : 'analysing';
  return (
    <Notice
      tone={stage === 'failed' ? 'problem' : 'info'}
      icon={Video}
      message={t(`notice.${stage}`, { count: detected.length })}
      testID="wardrobe-scan"
      action={{ label: t('notice.open'), onPress: () => navigation.navigate('Scan') }}
    />
  );
}
