import { createMember, NOW } from '../../test/fixtures/records';
import { describeHouseholdAfterDeletion, formatJoinDate } from './membership';

test.each([
  ['2026-12-01T12:00:00Z', 'Joined in December'],
  ['2026-01-20T12:00:00Z', 'Joined in January 2026'],
])('formatJoinDate formats %s as "%s"', (joinedAt, expected) => {
  expect(formatJoinDate(joinedAt, NOW)).toBe(expected);
});

describe('describeHouseholdAfterDeletion', () => {
  test('warns the last member that the household is deleted', () => {
    expect(describeHouseholdAfterDeletion([])).toContain('it is deleted too');
  });

  test('names the longest-standing member as the next admin', () => {
    const members = ['Sam', 'Eli'].map(displayName =>
      createMember({ displayName, role: 'member' }),
    );

    expect(describeHouseholdAfterDeletion(members)).toContain('Sam becomes its admin');
  });

  test('names no successor when another member is the admin', () => {
    expect(describeHouseholdAfterDeletion([createMember()])).toBe(
      'Your household keeps its dogs, plans and history.',
    );
  });
});
