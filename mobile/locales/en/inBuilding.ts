export default {
  title: 'In-Building Test',
  points_one: '{{count}} point',
  points_other: '{{count}} points',
  planMissing: 'The floor plan is no longer on this device. The points are kept.',
  unknownOrder: {
    title: 'This work order is not on this device',
    message: 'Sign in and open it from Campaigns, or start a test from Home.',
  },
  choice: {
    title: 'Choose a floor plan',
    message:
      'Then tap where you stand to measure there. Use an image of up to {{megabytes}} MB and {{megapixels}} megapixels.',
    photos: 'Choose from photos',
    file: 'Choose a file',
    camera: 'Photograph the plan',
    preparing: 'Preparing the plan…',
    failed: 'The plan could not be opened',
  },
  refusals: {
    notImage: {
      title: 'This file is not an image that the app can open',
      message: 'Choose a JPEG or PNG. If the plan is a PDF, take a screenshot of it.',
    },
    tooManyBytes: {
      title: 'This file is too large',
      message: 'The limit is {{megabytes}} MB. Choose a smaller copy, or a screenshot of it.',
    },
    tooManyPixels: {
      title: 'This image is too large',
      message: 'The limit is {{megapixels}} megapixels. Choose a smaller copy.',
    },
    undrawable: {
      title: 'This image could not be read',
      message: 'It may be damaged, or too large for this device. Try a screenshot of it.',
    },
  },
  camera: {
    view: 'Camera view',
    shoot: 'Take the photo',
    failed: 'The camera did not start. Close other apps that use it, or choose an image instead.',
    refused: {
      title: 'No access to a camera',
      message: 'Allow Gaugelark to use the camera, or choose an image instead.',
    },
  },
  live: {
    hint: 'Tap the plan where you stand.',
    measuring: 'Measuring',
    standStill: 'Stay where you are.',
    last: 'Last: {{findings}}',
    undo: 'Undo',
    discard: 'Use another plan',
    failed: 'That could not be saved',
    interrupted: 'The app was left while it measured, so that point was not kept. Tap it again.',
    elsewhere: 'This browser is recording in another tab or screen. Stop that first.',
  },
  finish: {
    action: 'Finish',
    title: 'Finish this test?',
    message: 'Points cannot be added or undone afterwards.',
  },
  earlier: { title: 'Earlier tests', open: 'Not finished' },
  summary: { title: 'In-Building Summary', missing: 'This test is not on this device' },
} as const;
