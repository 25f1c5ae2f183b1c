import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Platform } from 'react-native';

import { phoneSpeech } from './speech';

jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: jest.fn(),
}));

beforeEach(() => {
  speak.mockClear();
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'pt-BR' }, { language: 'fr-FR' }]);
});

test("selects another region's voice in the form that the platform parses", async () => {
  await phoneSpeech.speak(['Olá'], 'pt-PT');

  expect(speak.mock.calls[0][1].language).toBe(Platform.select({ ios: 'pt-BR', android: 'pt' }));
});

test('rejects a language without a voice', async () => {
  await expect(phoneSpeech.speak(['سلام'], 'fa-IR')).rejects.toMatchObject({
    code: 'speech_unavailable',
  });
});

test('speaks nothing after a stop while the voices load', async () => {
  const playback = phoneSpeech.speak(['Bonjour'], 'fr-FR');

  await phoneSpeech.stop();
  await playback;

  expect(speak).not.toHaveBeenCalled();
});
