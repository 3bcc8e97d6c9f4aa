import {describeDifference} from './compareRoutes';

it.each([
  [75, 100, {label: '25% shorter', isShorter: true}],
  [108, 100, {label: '8% longer', isShorter: false}],
  [100, 100, {label: 'Same distance', isShorter: false}],
  [999, 1000, {label: 'Same distance', isShorter: false}],
  [0, 0, {label: 'Same distance', isShorter: false}],
])(
  'describes %i steps against %i',
  (stepCount, baselineStepCount, expected) => {
    expect(describeDifference(stepCount, baselineStepCount)).toEqual(expected);
  },
);
