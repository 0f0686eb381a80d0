export function deviceLanguages(): readonly string[] {
  return navigator.languages;
}

/** Screen readers and hyphenation go by this. */
export function declareLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
