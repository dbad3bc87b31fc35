import type { PhotoAdvice, PhotoFailure } from '@hemline/domain';

type Tips<Key extends string> = Record<Key, { title: string; body: string }>;

const failure = {
  no_person: {
    title: 'We can’t see anyone',
    body: 'Stand in the middle of the picture, facing the camera.',
  },
  several_people: { title: 'More than one person', body: 'Take a photo with only you in it.' },
  cropped_legs: {
    title: 'Full body must be visible',
    body: 'Step back until your feet are in the picture, with some floor below them.',
  },
  cropped_head: {
    title: 'Your head is cut off',
    body: 'Step back or tilt the phone up, to leave some room above your head.',
  },
  cropped_side: {
    title: 'Part of you is outside the picture',
    body: 'Move to the middle, so that both arms are in it.',
  },
  too_far: {
    title: 'You’re too far away',
    body: 'Come closer, until you fill most of the picture’s height.',
  },
  side_view: {
    title: 'You’re turned to the side',
    body: 'Point your shoulders and hips straight at the camera.',
  },
  back_view: { title: 'You’re facing away', body: 'Turn round and look at the camera.' },
  not_standing: {
    title: 'Stand up straight',
    body: 'Keep both legs straight, with your feet a little apart.',
  },
  too_dark: { title: 'The photo is too dark', body: 'Face a window, or turn on more lights.' },
  too_bright: {
    title: 'The photo is too bright',
    body: 'Move out of direct sun, and turn off the flash.',
  },
  backlit: {
    title: 'The light is behind you',
    body: 'Turn so that the window or lamp is in front of you.',
  },
} as const satisfies Tips<PhotoFailure>;

const advice = {
  bulky_clothes: {
    title: 'Closer-fitting clothes work better',
    body: 'Loose layers hide your shape and make measurements less exact.',
  },
  hair_over_shoulders: {
    title: 'Hair tied back works better',
    body: 'Loose hair hides necklines and collars.',
  },
  hands_on_body: {
    title: 'Arms a little out work better',
    body: 'Sleeves are drawn best with your hands away from your body.',
  },
} as const satisfies Tips<PhotoAdvice>;

export const photo = {
  title: 'Your photo',
  privacy: 'Checked and stored on this phone.',
  sending: 'Sending your photo',
  sendingShare: 'Sending your photo, {{percent}}%',
  take: 'Take a photo',
  choose: 'Choose from gallery',
  guide: {
    title: 'One photo, head to feet',
    body: 'Take it once. Every try-on is drawn on it.',
    drawing: 'A person facing the camera with arms a little out, wholly inside the frame',
    framing: { title: 'Whole body', body: 'Prop the phone at hip height, three steps away.' },
    pose: { title: 'Stand straight', body: 'Face the camera, with arms a little out.' },
    light: { title: 'Light in front', body: 'Face a window or a lamp.' },
    clothes: { title: 'Close-fitting clothes', body: 'Tie long hair back.' },
  },
  camera: {
    title: 'Camera',
    hint: 'Prop the phone up and step into the outline.',
    flip: 'Switch camera',
    timer: '{{count}}-second timer',
    timerOn: '{{count}} s',
    timerOff: 'Off',
    shoot: 'Take the photo',
    stop: 'Stop the timer',
  },
  review: {
    checking: 'Checking framing, light and pose',
    passed: 'This photo works',
    framing: 'Framing',
    light: 'Light',
    pose: 'Pose',
    use: 'Use this photo',
    retake: 'Retake',
    brokenTitle: 'This phone couldn’t check the photo',
    brokenBody: 'Our server can run the same checks. It deletes the photo straight afterwards.',
    onServer: 'Check on the server',
  },
  failure,
  advice,
  saved: {
    title: 'Added on {{date}}',
    body: 'It stays on this phone, outside backups. It is sent only for a try-on or an estimate, and deleted from our server afterwards.',
    retake: 'Retake photo',
    continue: 'Continue',
  },
  consent: {
    title: 'Send your photo to Hemline?',
    body: 'Our server reads your photo to measure you and to draw clothes on it, then deletes it. It isn’t shared, and nothing is trained on it. You can withdraw this in Profile.',
    agree: 'Agree and send',
    decline: 'Not now',
  },
} as const;
