import { insertTemplate, listTemplateMessages } from './messageTemplates';

test('lists one let-out message per dog and the three fixed messages', () => {
  expect(listTemplateMessages(['Biscuit', 'Olive'], false).map(({ text }) => text)).toEqual([
    'Letting Biscuit out now',
    'Could you wait 10 minutes?',
    'All clear, dogs are in',
    'Thanks!',
    'Letting Olive out now',
  ]);
});

test('starts with the request to wait for a direct message', () => {
  expect(listTemplateMessages(['Biscuit'], true)[0].template).toBe('waitTenMinutes');
});

test.each([
  ['fills an empty draft', '', 'Thanks!'],
  ['follows typed text', 'Rex is in. ', 'Rex is in. Thanks!'],
  ['replaces the previous template', 'All clear, dogs are in', 'Thanks!'],
])('an inserted template %s', (_name, draftText, expectedText) => {
  expect(insertTemplate(draftText, 'Thanks!', listTemplateMessages([], false))).toBe(expectedText);
});
