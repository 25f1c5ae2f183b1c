import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ContentLanguageContext, LANGUAGES, type LanguageCode } from '@/lib/i18n';

interface ContentLanguageProps extends PropsWithChildren {
  language: LanguageCode;
  style?: StyleProp<ViewStyle>;
}

/** Lays out `children` in the direction and font of `language`, whatever the interface's. */
export function ContentLanguage({ language, style, children }: ContentLanguageProps): ReactElement {
  return (
    <ContentLanguageContext value={language}>
      <View
        accessibilityLanguage={language}
        style={[{ direction: LANGUAGES[language].direction }, style]}
      >
        {children}
      </View>
    </ContentLanguageContext>
  );
}
