import { applyEntityRules } from '../entities/validation';
import { adjustDeadline } from './deadline';

const PROPOSED = { severity: 'major', foundOn: '2026-03-02', deadline: '2026-04-13' };
const CHOSEN = { ...PROPOSED, deadline: '2026-09-01' };
const DANGER = { ...PROPOSED, severity: 'danger', deadline: '2026-03-02' };

test.each([
  ['a proposed deadline moves with the finding', PROPOSED, { foundOn: '2026-03-01' }, '2026-04-12'],
  ['a chosen deadline stays', CHOSEN, { severity: 'minor' }, '2026-09-01'],
  ['a danger overrides a chosen deadline', CHOSEN, { severity: 'danger' }, '2026-03-02'],
  ['a downgraded danger gets six weeks', DANGER, { severity: 'major' }, '2026-04-13'],
])('%s', (_name, defect, changes, expected) => {
  expect(adjustDeadline(defect, changes)).toBe(expected);
});

test('no writer can store a danger with a later deadline', () => {
  expect(applyEntityRules('defect', { ...CHOSEN, severity: 'danger' }).deadline).toBe('2026-03-02');
});
