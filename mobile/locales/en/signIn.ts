export default {
  title: 'Sign in',
  intro: 'For field engineers and managers. Speed tests need no account.',
  email: 'Work email',
  emailExample: 'name@example.com',
  emailHint: 'Use the address that your manager added.',
  sendCode: 'Send code',
  code: 'Code',
  sent: {
    email: 'If {{email}} is a member, a 6-digit code is on its way. It lasts {{minutes}} minutes.',
    terminal:
      'If {{email}} is a member, a 6-digit code is now in the terminal that runs the server. It lasts {{minutes}} minutes.',
  },
  signIn: 'Sign in',
  resend: 'Send a new code',
  resent: 'New code requested',
  otherEmail: 'Use another address',
  noServer: {
    title: 'No server set',
    message: "Enter your organisation's server address in Settings, then sign in.",
    action: 'Open Settings',
  },
  expired: {
    title: 'Your sign-in has expired',
    message: 'Your work is safe on this device, and is sent once you sign in again.',
    action: 'Sign in again',
  },
  calls: {
    offline: 'No connection. Go online and try again.',
    unreachable: 'The server did not answer. Try again in a moment.',
    cancelled: 'The request was cancelled.',
    signedOut: 'Sign in again to continue.',
    refused: 'The server refused the request.',
    foreign:
      'The reply did not come from a Gaugelark server. Check the server address, or sign in to this network.',
  },
  destination: {
    device: 'This stays on this device.',
    organisation: 'This is saved here and sent to {{organisation}} as {{email}}.',
    waiting: 'This is saved here, and sent to {{organisation}} once {{email}} signs in again.',
  },
  account: {
    title: 'Account',
    signedOut: 'Not signed in. Only field engineers and managers need an account.',
    email: 'Signed in as',
    organisation: 'Organisation',
    role: 'Role',
    server: 'Signed in to',
    signOut: 'Sign out',
    question: 'Sign out?',
    effect:
      'Your campaigns and work orders leave this device. Your records stay, hidden until you sign in again.',
    unsent_one: '1 item has not been sent. It stays on this device until you sign in again.',
    unsent_other:
      '{{count}} items have not been sent. They stay on this device until you sign in again.',
    unsentUnknown: 'Whether everything has been sent could not be checked.',
    recording: 'A drive test is open. Stop it before you sign out.',
    notRevoked:
      'Signed out on this device. The server could not be told, so the sign-in ends there when it expires.',
  },
} as const;
