import { type Forecaster, shiftDay, type Weather } from '@hemline/domain';

/** From today. Tomorrow is always wet, and the day after always cooler than it looked yesterday. */
const DAYS: [icon: Weather['icon'], minC: number, maxC: number, rainChance: number][] = [
  ['partCloud', 11, 18, 10],
  ['rain', 9, 14, 70],
  ['cloud', 6, 11, 30],
  ['partCloud', 9, 17, 20],
  ['sun', 12, 20, 0],
  ['sun', 14, 23, 0],
  ['storm', 13, 19, 80],
  ['cloud', 10, 16, 40],
  ['fog', 7, 13, 10],
  ['partCloud', 8, 15, 20],
  ['rain', 9, 14, 60],
  ['cloud', 8, 14, 30],
  ['sun', 9, 17, 0],
  ['partCloud', 10, 18, 10],
];

/** The same fortnight for every place. */
export const fixedForecaster: Forecaster = {
  daily: (_place, today) =>
    Promise.resolve(
      DAYS.map(([icon, minC, maxC, rainChance], ahead) => ({
        date: shiftDay(today, ahead),
        icon,
        minC,
        maxC,
        rainChance,
      })),
    ),
};
