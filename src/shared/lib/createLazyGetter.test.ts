import {createLazyGetter} from './createLazyGetter';

it('computes nothing before the first call', () => {
  const compute = jest.fn(() => []);

  createLazyGetter(compute);

  expect(compute).not.toHaveBeenCalled();
});

it('returns the same object on every call', () => {
  const getValue = createLazyGetter(() => []);

  expect(getValue()).toBe(getValue());
});
