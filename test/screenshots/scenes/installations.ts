import { traceOnCanvas } from '../../journeys/support/drawingSteps';
import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  goBack,
  pressControl,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

export const waitForViewfinder: Step = ({ page }) =>
  page.waitForFunction(() => document.querySelector('video')?.currentTime);

const drawStroke: Step = ({ page }) =>
  traceOnCanvas(page, [
    [0.2, 0.9],
    [0.8, 0.9],
  ]);

const installation = defineScreen(
  'Installation',
  [pressControl(/\d\skW/)],
  [
    defineScreen('InstallationEditor', [pressControl('common:edit')]),
    defineSheet('Installation-interval', [pressControl('records:values.task.survey')]),
    defineScreen(
      'PhotoViewer',
      [pressControl('photos:thumbnail')],
      [defineScreen('PhotoEditor', [pressControl('photos:editor.open')])],
    ),
    defineState(
      'Installation-addPhoto',
      [pressControl('photos:add')],
      [defineScreen('PhotoCamera', [pressControl('photos:camera.open'), waitForViewfinder])],
    ),
  ],
);

const measurementForm = defineScreen(
  'Measurement',
  [pressControl('property:measure')],
  [
    defineSheet('Measurement-scanner', [pressControl('analyzer:qr.scan')]),
    defineSheet('Measurement-notPaired', [pressControl('analyzer:import.start')]),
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
    [pressControl('visits:nextStop'), pressControl('property:tabs.installations', 'tab')],
    [
      installation,
      defineScreen('RoofSketch', [pressControl('sketch:open')]),
      defineScreen('RoofSketch-restored', [
        pressControl('sketch:open'),
        drawStroke,
        goBack,
        pressControl('sketch:open'),
        waitForText('common:draftRestored'),
      ]),
      defineState(
        'Property-measurement',
        [pressControl('property:tabs.measurement', 'tab')],
        [
          defineScreen('MeasurementDetail', [pressControl(/ppm/)]),
          defineScreen('Measurement-gasInspection', [
            pressControl('measurement:titles.gasInspection'),
          ]),
          measurementForm,
        ],
      ),
    ],
  ),
];
