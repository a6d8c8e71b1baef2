import { getGreeting } from './greeting';

test.each([
  ['03:59', 'Good evening'],
  ['04:00', 'Good morning'],
  ['11:59', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('greets at %s with "%s"', (time, expectedGreeting) => {
  expect(getGreeting(Date.parse(`2027-01-08T${time}:00Z`))).toBe(expectedGreeting);
});
