import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { AppError } from '@/lib/app-error';

import type { Speech } from '../device.types';

/** `ExpoSpeech.stop` has no effect while voices load or between two utterances. */
let stopCount = 0;

/** Resolves with `false` when the user stopped the utterance. */
function speakParagraph(text: string, language: string): Promise<boolean> {
  return new Promise((resolve, reject) => {
    ExpoSpeech.speak(text.slice(0, ExpoSpeech.maxSpeechInputLength), {
      language,
      // The silent switch mutes the application's audio session on iOS.
      useApplicationAudioSession: false,
      onDone: () => resolve(true),
      onStopped: () => resolve(false),
      onError: (error) =>
        reject(
          new AppError('speech_unavailable', `Speech failed for ${language}`, { cause: error }),
        ),
    });
  });
}

/** Returns the `language` option that selects an installed voice, preferably of the same region. */
async function getVoiceLanguage(localeTag: string): Promise<string> {
  const [languageCode = localeTag] = localeTag.split('-');
  const voiceTags = (await ExpoSpeech.getAvailableVoicesAsync()).map(({ language }) => language);
  const voiceTag =
    voiceTags.find((tag) => tag === localeTag) ??
    voiceTags.find((tag) => tag.split('-')[0] === languageCode);
  if (!voiceTag) throw new AppError('speech_unavailable', `No installed voice speaks ${localeTag}`);
  // Android passes the option to `Locale(language)`, which does not parse a region.
  return Platform.OS === 'android' ? languageCode : voiceTag;
}

export const phoneSpeech: Speech = {
  async speak(paragraphs, localeTag) {
    const initialStopCount = stopCount;
    const language = await getVoiceLanguage(localeTag);
    for (const paragraph of paragraphs) {
      if (stopCount !== initialStopCount || !(await speakParagraph(paragraph, language))) return;
    }
  },
  stop() {
    stopCount += 1;
    return ExpoSpeech.stop();
  },
};
