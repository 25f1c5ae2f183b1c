import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';

import { Column, ContentLanguage, Row, Text } from '@/components/ui';
import type { Schemas } from '@/lib/api';
import { useDirection } from '@/lib/i18n';
import { usePalette } from '@/lib/theme';

import type { TranslationResult } from '../report.types';
import { splitParagraphs, type Paragraph } from './split-paragraphs';

interface ExplainedTextProps {
  result: TranslationResult;
  text: string;
  termSpans: Schemas['TermSpan'][];
  onOpenTerm: (glossaryIndex: number) => void;
}

function ParagraphText({
  paragraph: { isQuote, runs },
  onOpenTerm,
}: { paragraph: Paragraph } & Pick<ExplainedTextProps, 'onOpenTerm'>): ReactElement {
  const backgroundColor = usePalette().tones.primary.background;
  // An underline would cross the dots that distinguish Arabic letters.
  const termStyle: TextStyle =
    useDirection() === 'rtl'
      ? { backgroundColor }
      : { textDecorationLine: 'underline', textDecorationStyle: 'dotted' };
  const variant = isQuote ? 'body' : 'reading';
  return (
    <Text variant={variant} color={isQuote ? 'secondary' : 'text'}>
      {runs.map(({ text, glossaryIndex }, runIndex) =>
        glossaryIndex === null ? (
          text
        ) : (
          <Text
            key={runIndex}
            role="link"
            variant={variant}
            weight={600}
            color="primary"
            onPress={() => onOpenTerm(glossaryIndex)}
            style={termStyle}
          >
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

/** Result text with tappable terms. Each paragraph has the direction of its own language. */
export function ExplainedText({
  result,
  text,
  termSpans,
  onOpenTerm,
}: ExplainedTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Column gap={8}>
      {splitParagraphs(text, termSpans).map((paragraph, paragraphIndex) => (
        <ContentLanguage
          key={paragraphIndex}
          language={paragraph.isQuote ? result.sourceLang : result.targetLang}
        >
          {paragraph.isQuote ? (
            <Row gap={10} align="stretch" style={paragraphIndex > 0 && { marginTop: 10 }}>
              <View style={{ width: 3, borderRadius: 2, backgroundColor: palette.controlBorder }} />
              <ParagraphText paragraph={paragraph} onOpenTerm={onOpenTerm} />
            </Row>
          ) : (
            <ParagraphText paragraph={paragraph} onOpenTerm={onOpenTerm} />
          )}
        </ContentLanguage>
      ))}
    </Column>
  );
}
