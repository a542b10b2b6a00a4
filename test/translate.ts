import { createI18n } from '../src/locales/createI18n';

export const { t } = createI18n('en-US');
