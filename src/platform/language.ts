/** The reader's languages as BCP 47 tags, best first. */
export function deviceLanguages(): readonly string[] {
  return [Intl.DateTimeFormat().resolvedOptions().locale];
}

export function declareLanguage(_locale: string): void {}
