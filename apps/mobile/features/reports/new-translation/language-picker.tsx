import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  Column,
  LANGUAGE_OPTIONS,
  ListRow,
  OptionSheet,
  SectionHeader,
  type Option,
} from '@/components/ui';
import type { Schemas } from '@/lib/api';
import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@/lib/i18n';

type SourceLanguage = Schemas['SourceLanguage'];

interface LanguagePickerProps {
  sourceLang: SourceLanguage;
  targetLang: LanguageCode;
  onSourceChange: (sourceLang: SourceLanguage) => void;
  onTargetChange: (targetLang: LanguageCode) => void;
}

export function LanguagePicker({
  sourceLang,
  targetLang,
  onSourceChange,
  onTargetChange,
}: LanguagePickerProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const [openSheet, setOpenSheet] = useState<'source' | 'target' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // The user may be unable to read the report's language, so it is named in the interface's.
  const getSourceName = (code: SourceLanguage): string =>
    code === 'auto' ? t('new.detectLanguage') : t(`common:languages.${code}`);
  const sourceOptions = (['auto', ...LANGUAGE_CODES] as const).map(
    (code): Option<SourceLanguage> => ({ value: code, title: getSourceName(code) }),
  );

  return (
    <Column gap={12}>
      <SectionHeader title={t('new.languages')} />
      <CardList>
        <ListRow
          icon="document-text"
          title={getSourceName(sourceLang)}
          subtitle={t('new.sourceLanguage')}
          onPress={() => setOpenSheet('source')}
        />
        <ListRow
          icon="language"
          title={LANGUAGES[targetLang].nativeName}
          titleLanguage={targetLang}
          subtitle={t('new.targetLanguage')}
          onPress={() => setOpenSheet('target')}
        />
      </CardList>
      {openSheet === 'source' && (
        <OptionSheet
          title={t('new.sourceLanguage')}
          options={sourceOptions}
          value={sourceLang}
          onSelect={onSourceChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'target' && (
        <OptionSheet
          title={t('new.targetLanguage')}
          options={LANGUAGE_OPTIONS}
          value={targetLang}
          onSelect={onTargetChange}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
