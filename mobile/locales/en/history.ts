export default {
  title: 'History',
  count_one: '{{count, number}} test',
  count_other: '{{count, number}} tests',
  loadFailed: 'History could not be read',
  empty: {
    title: 'No tests yet',
    message: 'Run a speed test and its result is kept here.',
  },
  row: '{{when}}. Download {{download}}, upload {{upload}}, latency {{latency}}',
  sameDevice: 'Server on this device',
  damaged_one: '{{count, number}} saved result was damaged and has been set aside.',
  damaged_other: '{{count, number}} saved results were damaged and have been set aside.',
  newer_one: '{{count, number}} result was saved by a newer version. Update the app to see it.',
  newer_other:
    '{{count, number}} results were saved by a newer version. Update the app to see them.',
} as const;
