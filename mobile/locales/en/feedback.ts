export default {
  title: 'Feedback Summary',
  reports: 'Reports',
  automatic: 'Automatic events',
  explanation:
    'An automatic event is a loss of network for over 10 s during a session. The counts below take in both.',
  byCategory: 'By category',
  categories: {
    no_signal: 'No signal',
    slow_data: 'Slow data',
    dropped_call: 'Dropped call',
    other: 'Other',
  },
  byCarrier: 'By carrier',
  noCarrier: 'Unknown carrier',
  otherCarriers: 'Other carriers',
  byArea: 'By area of about 1 km',
  onMap: 'On the map',
  otherAreas: 'In areas with fewer, not drawn',
  withoutLocation: 'Without a location',
  empty: {
    title: 'No feedback yet',
    message:
      'Problems that members report while signed in, and outages during their sessions, appear here once their phones have sent them.',
  },
} as const;
