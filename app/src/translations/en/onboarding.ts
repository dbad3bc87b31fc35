export const onboarding = {
  welcome: {
    title: 'See it on you,\nat its true size',
    body: 'Take one photo, try on any garment, and see how each size fits before you order.',
    guest: 'Try as a guest',
    replacesAccount:
      'Using another account deletes your photo and your wardrobe’s copy from this phone.',
    drawing: 'A dress on a figure, with the hems of three sizes marked',
    fit: 'Regular fit',
  },
  email: 'E-mail',
  password: 'Password',
  passwordMissing: 'Enter your password.',
  create: {
    action: 'Create account',
    title: 'Create your account',
    body: 'Your first {{count}} try-ons are free.',
    passwordHint: 'At least {{count}} characters.',
    passwordShort: 'Use at least {{count}} characters.',
  },
  signIn: {
    action: 'Sign in',
    title: 'Welcome back',
    body: 'Sign in to open your wardrobe and your looks.',
    forgot: 'Forgot your password?',
  },
  reset: {
    title: 'Reset your password',
    body: 'We’ll e-mail you a link to choose a new one.',
    action: 'Send link',
    sentTitle: 'Check your inbox',
    sentBody: 'If {{email}} has an account, a link is on its way there.',
    back: 'Back to sign-in',
  },
  step: 'Step {{step}} of {{steps}}',
  later: 'Later',
} as const;
