export const purchase = {
  status: {
    wishlist: 'On your wishlist',
    bought: 'Bought',
    kept: 'Kept',
    returned: 'Returned',
  },
  inSize: '{{status}} in size {{size}}',
  awaiting: 'Once you’ve tried it at home, tell us how it went.',
  openShop: 'Open on {{site}}',
  bought: 'I bought it',
  boughtAgain: 'I bought it again',
  changeSize: 'Change size',
  whichSize: 'Which size did you buy?',
  otherSize: 'Other',
  sizeOnLabel: 'Size on the label',
  confirm: 'Confirm',
  question: 'Kept or returned?',
  verdict: {
    kept: { label: 'I kept it', effect: 'It joins your wardrobe.', done: 'Added to your wardrobe' },
    tooSmall: {
      label: 'Returned: too small',
      effect: 'We’ll lean larger for {{brand}}.',
      done: 'Noted. We’ll lean larger for {{brand}}.',
    },
    tooLarge: {
      label: 'Returned: too large',
      effect: 'We’ll lean smaller for {{brand}}.',
      done: 'Noted. We’ll lean smaller for {{brand}}.',
    },
    otherReason: {
      label: 'Returned: other reason',
      effect: 'Your sizes stay as they are.',
      done: 'Marked as returned',
    },
  },
  noBrand: 'Add this piece’s brand first if you want your answer to refine your sizes.',
  reminder: { more: '{{name}} and {{count}} more', later: 'Ask me in a few days' },
} as const;
