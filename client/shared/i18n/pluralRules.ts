// i18next selects plural forms with Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';
