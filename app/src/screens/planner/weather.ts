import type { Weather } from '@hemline/domain';
import { t } from 'i18next';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import type { Glyph } from '@/components';

export const SKIES: Record<Weather['icon'], Glyph> = {
  sun: Sun,
  partCloud: CloudSun,
  cloud: Cloud,
  fog: CloudFog,
  rain: CloudRain,
  storm: CloudLightning,
  snow: CloudSnow,
};

export const degrees = (celsius: number): string =>
  t('planner:weather.degrees', { value: Math.round(celsius) });

export function describeWeather({ icon, minC, maxC, rainChance }: Weather): string {
  return t('planner:weather.summary', {
    sky: t(`planner:weather.sky.${icon}`),
    min: Math.round(minC),
    max: Math.round(maxC),
    rain: Math.round(rainChance),
  });
}
