export default {
  title: 'Compare',
  loadFailed: 'The results could not be read',
  better: { speed: '{{unit}}, higher is better', milliseconds: '{{unit}}, lower is better' },
  missing_one: '{{count}} of the selected results is no longer on this device.',
  missing_other: '{{count}} of the selected results are no longer on this device.',
  empty: {
    title: 'Nothing to compare',
    message: 'Select {{min}} to {{max}} saved results in History.',
    action: 'Open History',
  },
} as const;
