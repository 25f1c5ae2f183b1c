import * as ExpoSpeech from 'expo-speech';

import { AppError } from '@/lib/app-error';

import type { Speech } from '../device.types';

/** Resolves with `false` when the user stopped the utterance. */
function speakParagraph(text: string, localeTag: string): Promise<boolean> {
  return new Promise((resolve, reject) => {
    ExpoSpeech.speak(text.slice(0, ExpoSpeech.maxSpeechInputLength), {
      language: localeTag,
      onDone: () => resolve(true),
      onStopped: () => resolve(false),
      onError: (error) =>
        reject(
          new AppError('speech_unavailable', `Speech failed for ${localeTag}`, { cause: error }),
        ),
    });
  });
}

export const phoneSpeech: Speech = {
  async speak(paragraphs, localeTag) {
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    if (!voices.some((voice) => voice.language.startsWith(localeTag.slice(0, 2)))) {
      throw new AppError('speech_unavailable', `No installed voice speaks ${localeTag}`);
    }
    for (const paragraph of paragraphs) {
      if (!(await speakParagraph(paragraph, localeTag))) return;
    }
  },
  stop: () => ExpoSpeech.stop(),
};
