export const profile = {
  title: 'Profile',
  guest: 'Guest',
  plan: { label: 'Plan', free: 'Free', premium: 'Premium' },
  credits: 'Credits',
  photo: 'Your photo',
  measurements: 'Measurements',
  notAdded: 'Not added',
  source: { estimated: 'Estimated', edited: 'Edited' },
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Your photo is stored only on this phone, and will be deleted from it. Your wardrobe and looks stay in your account.',
    guestBody: 'A guest can’t sign back in. Your photo, wardrobe, looks and credits will be lost.',
  },
  privacy: {
    title: 'Privacy',
    stored: {
      title: 'Your photo lives on this phone',
      body: 'It is checked here, kept out of cloud backups and deleted when you sign out.',
    },
    sent: {
      title: 'It is sent only when you ask',
      body: 'A try-on or an estimate sends a copy to Hemline’s server, which deletes it as soon as the work ends.',
    },
    results: {
      title: 'Results are yours alone',
      body: 'Only your account can open them. One that you don’t save is deleted after {{count}} days.',
    },
    location: {
      title: 'No location',
      body: 'Hemline never asks where you are, and strips the location from every picture before sending it.',
    },
    consent: {
      givenTitle: 'You agreed on {{date}}',
      givenBody:
        'Our server may process your photo. If you withdraw, we’ll ask again before sending it.',
      missingTitle: 'Our server may not process your photo',
      missingBody: 'We’ll ask before sending it.',
      withdraw: 'Withdraw consent',
    },
  },
} as const;
