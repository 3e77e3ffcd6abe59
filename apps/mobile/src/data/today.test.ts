import { renderHook } from '@testing-library/react-native';
import { leaveAndReturn, pass } from '@/testing/phone';
import { useToday } from './today';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-28T23:59:00') }));

test('the day rolls over at each local midnight', async () => {
  const { result } = await renderHook(useToday);
  await pass(59_000);
  expect(result.current).toBe('2027-02-28');
  await pass(1000);
  expect(result.current).toBe('2027-03-01');
  await pass(24 * 3_600_000);
  expect(result.current).toBe('2027-03-02');
});

test('a phone that slept through midnight catches up when it wakes', async () => {
  const { result } = await renderHook(useToday);
  jest.setSystemTime(new Date('2027-03-04T08:00:00'));
  await leaveAndReturn();
  expect(result.current).toBe('2027-03-04');
});
