import { feedbackRiskOf } from '../../src/services/playback/browser/feedbackRiskOf';

test.each([
  ['MacBook Pro Microphone (Built-in)', 'Default - MacBook Pro Speakers (Built-in)', 'likely'],
  ['Microphone Array (Realtek Audio)', 'Speakers (Realtek Audio)', 'likely'],
  ['Built-in Audio Analog Stereo', 'Built-in Audio Analog Stereo', 'likely'],
  ['Mikrofon (integriert)', 'Lautsprecher', 'likely'],
  ['MacBook Pro Microphone (Built-in)', 'External Headphones (Built-in)', 'none'],
  ['Mikrofon (integriert)', 'Kopfhörer', 'none'],
  ['Microphone Array', 'Speakers / Headphones (Realtek Audio)', 'unknown'],
  ['Scarlett 2i2 USB', 'Scarlett 2i2 USB', 'unknown'],
  ['iPhone Microphone', '', 'unknown'],
])('from "%s" to "%s", feedback is %s', (input, output, risk) => {
  expect(feedbackRiskOf(input, output)).toBe(risk);
});
