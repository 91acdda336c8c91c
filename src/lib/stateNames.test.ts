import { getStateName } from './stateNames';

test('a state is named in the given language', () => {
  expect(getStateName('Rajasthan', 'hi')).toBe('राजस्थान');
});

test('a name without a translation stays in English', () => {
  expect(getStateName('Kerala and Karnataka', 'hi')).toBe('Kerala and Karnataka');
});
