// Switches the app's language, and keeps the choice on the user's account.
import { accountApi } from '@pedhi/core/api/team/accounts';
import type { Language } from '@pedhi/core/rules/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useSession } from '@/src/auth/use-session';
import { Chips, type Option } from '@/src/components/chips';

// Each language is named in its own script, so that it can be found whichever one is showing.
const OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export function LanguageChips(): ReactElement {
  const { t } = useTranslation('more');
  const write = useWrite();
  const { user, language, remember } = useSession((session) => session);

  function choose(chosen: Language): void {
    void remember({ language: chosen, languagePicked: !user });
    // With no connection the choice still holds on this phone, which names its language on every call.
    if (user) write(accountApi.updateAccount, { language: chosen }).catch(() => {});
  }

  return <Chips label={t('language')} options={OPTIONS} value={language} onChange={choose} />;
}
