import { LANGUAGES, type Language } from '@turnwell/domain';
import { createContext, use, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { getLocale, type Locale } from './locale';

const LanguageContext = createContext<Language>('en');

function getDeviceLanguage(): Language {
  const [deviceLanguage] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return LANGUAGES.find((language) => language === deviceLanguage) ?? 'en';
}

export function useLocale(): Locale {
  return getLocale(use(LanguageContext));
}

/** Sets the language and layout direction of its children; the device's until `language` is known. */
export function LocaleView({
  language = getDeviceLanguage(),
  style,
  ...props
}: ViewProps & { language: Language | undefined }): ReactNode {
  const { direction } = getLocale(language);
  const localeProps =
    Platform.OS === 'web'
      ? { style, lang: language, dir: direction }
      : { style: [style, { direction }], accessibilityLanguage: language };
  return (
    <LanguageContext value={language}>
      <View {...props} {...localeProps} />
    </LanguageContext>
  );
}
