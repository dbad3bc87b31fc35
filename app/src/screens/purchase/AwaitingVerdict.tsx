import { type Garment, shiftDay } from '@hemline/domain';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Stack, Tappable, Text } from '@/components';
import { useGarments } from '@/queries/garments';
import { changeDeviceRecord, useDeviceRecord } from '@/stores/deviceRecord';
import { radius, space, themedStyles } from '@/theme';
import { useToday } from '../planner/days';
import { GarmentThumbnail } from '../shared/GarmentTile';
import { VerdictSheet } from './VerdictSheet';

/** About as long as a parcel takes. */
const QUIET_DAYS = 3;

/** A reminder of purchases that have been neither kept nor returned. */
export function AwaitingVerdict() {
  const { t } = useTranslation('purchase');
  const styles = useStyles();
  const today = useToday();
  const { remindOfPurchasesOn = today } = useDeviceRecord();
  const waiting = useGarments().data?.filter(({ status }) => status === 'bought') ?? [];
  // The sheet keeps its garment while it closes, after that has left the list.
  const [sheet, setSheet] = useState<{ garment: Garment; open: boolean }>();
  const oldest = remindOfPurchasesOn <= today ? waiting.at(-1) : undefined;
  const names =
    oldest && waiting.length > 1
      ? t('reminder.more', { name: oldest.name, count: waiting.length - 1 })
      : oldest?.name;

  return (
    <>
      {oldest && (
        <Row style={styles.reminder}>
          <Tappable
            label={[t('question'), names].join(' ')}
            testID="purchase-reminder"
            style={styles.question}
            onPress={() => setSheet({ garment: oldest, open: true })}
          >
            <GarmentThumbnail garment={oldest} width={36} />
            <Stack fill>
              <Text preset="label">{t('question')}</Text>
              <Text preset="small" colour="muted" numberOfLines={2}>
                {names}
              </Text>
            </Stack>
          </Tappable>
          <IconButton
            kind="bare"
            icon={X}
            label={t('reminder.later')}
            testID="purchase-reminder-later"
            onPress={() =>
              changeDeviceRecord(oldest.profileId, () => ({
                remindOfPurchasesOn: shiftDay(today, QUIET_DAYS),
              }))
            }
          />
        </Row>
      )}
      {sheet && <VerdictSheet {...sheet} onClose={() => setSheet({ ...sheet, open: false })} />}
    </>
  );
}

const useStyles = themedStyles(colours => ({
  reminder: {
    marginBottom: space.xs,
    paddingRight: space.xs,
    borderRadius: radius.md,
    backgroundColor: colours.panel,
  },
  question: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
}));
