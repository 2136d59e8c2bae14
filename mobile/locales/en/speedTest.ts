export default {
  title: 'Speed Test',
  phase: { latency: 'Latency', download: 'Download', upload: 'Upload' },
  phaseState: { waiting: 'waiting', active: 'running', done: 'done' },
  gauge: {
    ready: 'Ready',
    latency: 'Measuring latency',
    download: '{{unit}} down',
    upload: '{{unit}} up',
  },
  spoken: {
    latency: 'Measuring latency',
    download: 'Latency {{latency}}. Measuring download',
    upload: 'Download {{download}}. Measuring upload',
    result: 'Test finished. Download {{download}}, upload {{upload}}, latency {{latency}}',
  },
  offline: 'Turn on Wi-Fi or mobile data. You can start as soon as you are back online.',
  cancelled: 'Test cancelled. Nothing was saved.',
  openSettings: 'Open Settings',
  noServer: {
    title: 'No server yet',
    message: 'Enter the address of your Gaugelark server in Settings.',
  },
  saving: 'Saving',
  unsaved: {
    title: 'The result could not be saved',
    message: 'Free some storage and save it again. It is lost if you leave this screen.',
    action: 'Save again',
  },
  discard: {
    title: 'Leave without saving the result?',
    message: 'It will be lost.',
    confirm: 'Leave',
    keep: 'Stay',
  },
  nothingSaved: '{{advice}} Nothing was saved.',
  failure: {
    unreachable: {
      title: 'Server unreachable',
      advice: 'Check your connection and the server’s address, then try again.',
    },
    busy: {
      title: 'The server is busy',
      advice: 'It is running as many tests as it can. Try again in a minute.',
    },
    rejected: {
      title: 'The server refused the test',
      advice: 'Check the server’s address, or ask whoever runs it.',
    },
    redirected: {
      title: 'The test was redirected',
      advice: 'This network may want you to sign in. Open any web page, sign in, then try again.',
    },
    intercepted: {
      title: 'Something else answered',
      advice:
        'The reply did not come from a speed server. Sign in to this network if it asks you to, or check the server’s address.',
    },
    cached: {
      title: 'A cache answered for the server',
      advice: 'The speed would have been the cache’s. Turn off any proxy, or try another network.',
    },
    compressed: {
      title: 'A proxy compressed the test data',
      advice: 'The speed would have been wrong. Turn off any data saver or proxy, then try again.',
    },
    buffered: {
      title: 'A proxy is holding back the test data',
      advice: 'The speed would have been wrong. Turn off any proxy or VPN, or try another network.',
    },
    truncated: {
      title: 'The test data was cut short',
      advice: 'Something on the way ends large transfers. Try again, or try another network.',
    },
    stalled: {
      title: 'The connection stalled',
      advice: 'Data stopped arriving. Move to where the signal is better, then try again.',
    },
    dropped: {
      title: 'The connection dropped',
      advice: 'Check your signal, then try again.',
    },
    interrupted: {
      title: 'The device paused the test',
      advice: 'Close busy apps and keep the screen on, then try again.',
    },
    dataLimit: {
      title: 'The data limit is too low',
      advice: 'This link uses it up before a speed can be measured. Raise it in Settings.',
    },
    disconnected: {
      title: 'The device went offline',
      advice: 'Try again when you are back online.',
    },
    networkChanged: {
      title: 'The network changed',
      advice: 'The figures would have mixed two networks. Stay on one, then try again.',
    },
    background: {
      title: 'The app went to the background',
      advice: 'Speeds cannot be timed there. Keep this screen open until the test ends.',
    },
    alreadyRunning: {
      title: 'Another test is running',
      advice: 'Two tests would slow each other down. Try again when it ends.',
    },
    unexpected: {
      title: 'The test could not run',
      advice: 'Try again, and restart the app if this keeps happening.',
    },
  },
} as const;
