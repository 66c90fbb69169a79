import { getInspectionProgress, groupByUnit, listAllFineTargets } from './inspection';

const TODAY = '2026-03-10';
const UNITS = [{ id: 'flat1' }, { id: 'flat2' }, { id: 'emptyFlat' }];

function buildDetector(lastLoggedOn: string | null, values = {}) {
  return {
    lastLoggedOn,
    isChecked: lastLoggedOn !== null && lastLoggedOn >= '2026-02-20',
    unitId: null,
    defectiveSince: null,
    ...values,
  };
}

test('a flat is done once all its detectors have a recent entry', () => {
  const detectors = [
    buildDetector('2026-02-20', { unitId: 'flat1' }),
    buildDetector(TODAY, { unitId: 'flat2' }),
    buildDetector('2025-03-01', { unitId: 'flat2' }),
  ];
  expect(getInspectionProgress(groupByUnit(detectors, UNITS))).toEqual({
    doneCount: 1,
    totalCount: 2,
  });
});

test('a house without flats counts its detectors', () => {
  const groups = groupByUnit(
    [TODAY, TODAY, null].map((date) => buildDetector(date)),
    [],
  );
  expect(getInspectionProgress(groups)).toEqual({ doneCount: 2, totalCount: 3 });
});

test('"all fine" at a follow-up logs only the rest of the inspection', () => {
  const unchecked = buildDetector('2025-03-01');
  expect(listAllFineTargets([buildDetector('2026-02-20'), unchecked], TODAY)).toEqual([unchecked]);
});

test('"all fine" does not clear a known defect', () => {
  const defective = buildDetector('2025-03-01', { defectiveSince: '2025-03-01' });
  expect(listAllFineTargets([defective], TODAY)).toEqual([]);
});

test('"all fine" does not log a detector twice a day', () => {
  expect(listAllFineTargets([buildDetector(TODAY)], TODAY)).toEqual([]);
});
