import type { Batch } from '@hemline/domain';
import { format } from 'date-fns/format';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Icon, Panel, Row, Stack, Text } from '@/components';

const HOURS = [
  { key: 'submitAt', icon: Lock },
  { key: 'startAt', icon: Moon },
  { key: 'deadlineAt', icon: Sunrise },
] as const;

export function Timetable({ times }: { times: Pick<Batch, (typeof HOURS)[number]['key']> }) {
  const { t } = useTranslation('batch');
  return (
    <Panel testID="batch-timetable">
      <AdaptiveRow gap="sm" align="flex-start">
        {HOURS.map(({ key, icon }) => (
          <Stack key={key} accessible fill align="center">
            <Row wrap gap="xs" justify="center">
              <Icon glyph={icon} size={16} colour="muted" />
              <Text preset="strong">{format(times[key], 'HH:mm')}</Text>
            </Row>
            <Text preset="caption" colour="muted" centred>
              {t(`hours.${key}`)}
            </Text>
          </Stack>
        ))}
      </AdaptiveRow>
    </Panel>
  );
}
