export default {
  destination: {
    device: 'This stays on this device.',
    organisation: 'This is saved here and sent to your organisation at {{server}} as {{email}}.',
    waiting:
      'This is saved here, and sent to your organisation at {{server}} once {{email}} signs in again.',
  },
} as const;
