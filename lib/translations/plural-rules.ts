// Hermes has no Intl.PluralRules, without which i18next tells only one from many.
import 'intl-pluralrules';
