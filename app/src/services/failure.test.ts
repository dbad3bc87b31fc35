import { Refusal } from '@hemline/domain';
import { Failure, failureOf } from './failure';

test.each([
  [new Refusal('no_garment', ''), 'no_garment', false],
  [
    { code: 'functions/failed-precondition', details: { refusal: 'no_credits' } },
    'no_credits',
    false,
  ],
  [{ code: 'functions/failed-precondition', details: { refusal: 'newer' } }, 'unknown', true],
  [{ code: 'functions/deadline-exceeded' }, 'unavailable', true],
  [{ code: 'auth/invalid-credential' }, 'wrong_credentials', false],
  [{ code: 'permission-denied' }, 'invalid_request', false],
  [new TypeError('bug'), 'unknown', true],
  [undefined, 'unknown', true],
])('%j is %s', (error, kind, temporary) => {
  expect(failureOf(error)).toMatchObject({ kind, temporary });
});

test('a failure stays as it is', () => {
  const failure = new Failure('offline');
  expect(failureOf(failure)).toBe(failure);
});
