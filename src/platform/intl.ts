// Hermes has no Intl.PluralRules, by which i18next chooses a plural.
import 'intl-pluralrules';
