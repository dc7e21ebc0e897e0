import { requireSettings } from './requireSettings.js';

test('missing settings are named', () => {
  expect(() => requireSettings({ KEY: 'k', PROJECT: undefined, APP: ' ' })).toThrow('without PROJECT, APP.');
  expect(requireSettings({ KEY: 'k ', PROJECT: 'p' })).toEqual(['k', 'p']);
});
