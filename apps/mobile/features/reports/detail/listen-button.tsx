import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useDependencies } from '@/lib/dependencies';
import { LANGUAGES } from '@/lib/i18n';
import { useAppMutation } from '@/lib/query';

import type { TranslationResult } from '../report.types';
import { splitParagraphs } from './split-paragraphs';

/** Quoted lines are left out: the voice speaks only the target language. */
function listSpokenParagraphs({ summary, sections }: TranslationResult): string[] {
  const text = [summary, ...sections.flatMap(({ heading, body }) => [heading, body])].join('\n');
  return splitParagraphs(text, [])
    .filter(({ isQuote }) => !isQuote)
    .flatMap(({ runs }) => runs.map((run) => run.text));
}

export function ListenButton({ result }: { result: TranslationResult }): ReactElement {
  const { t } = useTranslation('reports');
  const { speech } = useDependencies().device;
  const playback = useAppMutation(() =>
    speech.speak(listSpokenParagraphs(result), LANGUAGES[result.targetLang].localeTag),
  );
  useEffect(() => () => void speech.stop(), [speech]);

  return (
    <Button
      variant="text"
      icon={playback.isPending ? 'stop-circle' : 'volume-high'}
      label={t(playback.isPending ? 'detail.stopListening' : 'detail.listen')}
      onPress={() => (playback.isPending ? void speech.stop() : playback.mutate())}
      style={{ marginVertical: -12 }}
    />
  );
}
