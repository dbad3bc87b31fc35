import type { HandleName } from '@hemline/domain';

const handle = {
  neckLeft: 'Left of the neck',
  neckRight: 'Right of the neck',
  neckline: 'Lowest point of the neckline',
  armpitLeft: 'Left armpit',
  armpitRight: 'Right armpit',
  waistLeft: 'Left of the waist',
  waistRight: 'Right of the waist',
  crotch: 'Where the legs meet',
  hemLeft: 'Left end of the hem',
  hemRight: 'Right end of the hem',
} as const satisfies Record<HandleName, string>;

export const cutout = {
  title: 'Cut-out',
  handle,
  rotate: 'Rotate a quarter turn',
  reset: 'Reset the points',
  piece: 'Which piece do you want?',
  hint: 'Drag any point that is out of place, or tap it and use the arrows. This is free.',
  hintWithoutHandles: 'Rotate it until it is upright. This is free.',
  saved: 'Cut-out saved',
  needsConnection: 'Go online to change the cut-out.',
  undrawable:
    'We can’t make out this shape. Rotate it upright, or add a photo taken from the front.',
} as const;
