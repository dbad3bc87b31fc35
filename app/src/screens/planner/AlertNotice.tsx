import type { Alert } from '@hemline/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useTranslation } from 'react-i18next';
import { type Glyph, Notice } from '@/components';

export const ALERT_ICONS: Record<Alert['kind'], Glyph> = {
  rain: Umbrella,
  cooler: ThermometerSnowflake,
  repeat: Repeat,
};

export function AlertNotice({ alert, onRemedy }: { alert: Alert; onRemedy: () => void }) {
  const { t } = useTranslation('planner');
  const { kind } = alert;

  function cause(): string {
    switch (alert.kind) {
      case 'rain':
        return t('alert.rain.body', { rainChance: Math.round(alert.rainChance) });
      case 'cooler':
        return t('alert.cooler.body', {
          maxC: Math.round(alert.maxC),
          expectedMaxC: Math.round(alert.expectedMaxC),
        });
      case 'repeat':
        return t('alert.repeat.body', { count: alert.daysBefore });
    }
  }

  return (
    <Notice
      tone="problem"
      icon={ALERT_ICONS[kind]}
      title={t(`alert.${kind}.title`)}
      message={cause()}
      testID={`alert-${kind}`}
      action={{ label: t(`alert.${kind}.remedy`), onPress: onRemedy }}
    />
  );
}
