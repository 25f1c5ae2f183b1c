export * from './error-text';
export * from './formatter';
export * from './i18n';
export * from './languages';
export * from './use-formatter';
export * from './use-language';
