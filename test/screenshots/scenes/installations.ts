import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  press,
  type Scene,
} from '../support/scene';

const installation = defineScreen(
  'Installation',
  [press(/\d\skW/)],
  [
    defineScreen('InstallationEditor', [press('common:edit')]),
    defineSheet('Installation-interval', [press('records:values.task.survey')]),
    defineScreen(
      'PhotoViewer',
      [press('media:photos.thumbnail')],
      [defineScreen('PhotoEditor', [press('media:editor.open')])],
    ),
    defineState(
      'Installation-addPhoto',
      [press('media:photos.add')],
      [defineScreen('PhotoCamera', [press('media:camera.open')])],
    ),
  ],
);

const measurementForm = defineScreen(
  'Measurement',
  [press('property:measure')],
  [
    defineSheet('Measurement-scanner', [press('analyzer:qr.scan')]),
    defineSheet('Measurement-notPaired', [press('analyzer:import.start')]),
    defineState('Measurement-passing', [
      fillField('measurement:quantities.flueTemp_C', '118'),
      fillField('measurement:quantities.ambientTemp_C', '19'),
      fillField('measurement:quantities.co_ppm', '24'),
      fillField('measurement:quantities.o2_pct', '5'),
    ]),
    defineState('Measurement-failing', [
      fillField('measurement:quantities.o2_pct', '5'),
      fillField('measurement:quantities.co_ppm', '1450'),
    ]),
  ],
);

export const installationScenes: Scene[] = [
  defineState(
    'Property-installations',
    [press('round:nextStop'), press('property:tabs.installations', 'tab')],
    [
      installation,
      defineScreen('RoofSketch', [press('media:sketch.open')]),
      defineState(
        'Property-measurement',
        [press('property:tabs.measurement', 'tab')],
        [
          defineScreen('MeasurementDetail', [press(/ppm/)]),
          defineScreen('Measurement-gasInspection', [press('measurement:titles.gasInspection')]),
          measurementForm,
        ],
      ),
    ],
  ),
];
