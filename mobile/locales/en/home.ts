export default {
  settings: 'Settings',
  enterprise: 'Enterprise',
  network: {
    connected: 'Connected',
    unknown: 'Network',
    unknownHint: 'Type unknown',
    offlineHint: 'Turn on Wi-Fi or mobile data',
  },
  lastResult: {
    title: 'Last result',
    loadFailed: 'The last result could not be read',
  },
  welcome: {
    title: 'How fast is your network?',
    message: 'One tap measures latency, download and upload. The result stays on this device.',
  },
  tools: {
    title: 'Tools',
    history: 'History',
    networkTest: 'Network Test',
    inBuilding: 'In-Building Test',
    ipTools: 'IP Tools',
    rf: 'RF Information',
    device: 'Device Information',
    report: 'Report Problem',
    engineering: 'Engineering Mode',
  },
} as const;
