import { parseInvitation } from './parseInvitation';

test.each([
  'yardlight://join/circle/K7MQ4XPD',
  'https://yardlight.test/join/circle/k7mq-4xpd/?source=chat',
  'HTTPS://YARDLIGHT.TEST/JOIN/CIRCLE/K7MQ4XPD',
  'Join Alder Street with the code K7MQ 4XPD, or open https://yardlight.test/join/circle/K7MQ4XPD.',
])('finds the circle code in %j', text => {
  expect(parseInvitation(text)).toEqual({ kind: 'circle', code: 'K7MQ4XPD' });
});

test('finds a household code', () => {
  expect(parseInvitation('yardlight://join/household/R4T9WB')).toEqual({
    kind: 'household',
    code: 'R4T9WB',
  });
});

test.each([
  'yardlight://join/circle/K7MQ',
  'yardlight://join/household/K7MQ4XPD',
  'yardlight://join/street/K7MQ4XPD',
  'yardlight://',
])('returns null for %j', text => {
  expect(parseInvitation(text)).toBeNull();
});
