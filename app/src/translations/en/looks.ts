export const looks = {
  title: 'Looks',
  empty: {
    title: 'No looks yet',
    body: 'Try a garment on and save the result. It will be here, in every size that was drawn.',
    action: 'Choose a garment',
  },
  compare: {
    title: 'Side by side',
    action: 'Compare two',
    first: 'Choose the first look',
    second: 'Now choose the second',
  },
  drawing: 'Drawing…',
  failed: 'Didn’t work',
  undecided: 'Undecided',
  until: 'To be deleted on {{date}}',
  size: 'Size {{size}}',
} as const;
