const light = {
  page: '#FFFFFF',
  raised: '#FFFFFF',
  panel: '#F5F1ED',
  track: '#EEE6DF',
  thumb: '#FFFFFF',
  tile: '#EEE6DF',
  ink: '#1D1F23',
  onInk: '#F7F3EF',
  muted: '#5B5550',
  border: '#958D85',
  thread: '#B8431F',
  positive: '#05714A',
  danger: '#BB251A',
  warning: '#983C00',
  warningGround: '#FCF0DB',
};

export type Colours = typeof light;
export type ColourRole = keyof Colours;

const dark: Colours = {
  page: '#151413',
  raised: '#24221F',
  panel: '#2B2825',
  track: '#3A3531',
  thumb: '#57504A',
  // A mid-tone, because a black garment would vanish on a dark tile.
  tile: '#8A8279',
  ink: '#F3EEE8',
  onInk: '#1D1F23',
  muted: '#B8AFA6',
  border: '#7A726A',
  thread: '#F39270',
  positive: '#62D3A2',
  danger: '#FF958A',
  warning: '#F6C27E',
  warningGround: '#3A2B14',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** For what lies over a photo or the camera, which look the same in both schemes. */
export const overPhoto = {
  ink: '#FFFFFF',
  onInk: light.ink,
  /** Behind a transparent photo. The renderer draws on the same colour. */
  backing: '#FFFFFF',
  tint: 'rgba(24, 22, 20, 0.2)',
  veil: 'rgba(24, 22, 20, 0.72)',
  scrim: 'rgba(14, 13, 12, 0.6)',
  thread: light.thread,
};
