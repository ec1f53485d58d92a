// The two public pages that the app stores ask for. They borrow the storefront's style sheet.
import type { Language } from '@pedhi/core/rules/language';
import { PRIVACY_TOPICS } from '@pedhi/core/rules/privacy';
import type { ComponentChildren, VNode } from 'preact';
import { Document } from '../storefront/pages/frame.tsx';
import { WORDS } from './words.ts';

const PEDHI_GREEN = '#0a7d55';

interface PageProps {
  language: Language;
  /** The operator's email address. */
  contact?: string;
}

const pathOf = (page: string, language: Language): string => `/about/${page}?lang=${language}`;

function Frame({
  page,
  title,
  language,
  contact,
  children,
}: PageProps & { page: string; title: string; children: ComponentChildren }): VNode {
  const other = language === 'en' ? 'hi' : 'en';
  return (
    <Document title={`${title} · Pedhi`} language={language} colour={PEDHI_GREEN}>
      <main class="wrap narrow page stack">
        <div class="row spread">
          <b>Pedhi</b>
          <a href={pathOf(page, other)} lang={other}>
            {WORDS.otherLanguage[language]}
          </a>
        </div>
        <h1>{title}</h1>
        {children}
        {contact && (
          <p>
            {WORDS.questions[language]} <a href={`mailto:${contact}`}>{contact}</a>
          </p>
        )}
      </main>
    </Document>
  );
}

export function PrivacyPage(props: PageProps): VNode {
  const { language } = props;
  return (
    <Frame {...props} page="privacy" title={WORDS.privacy[language]}>
      <p>{WORDS['privacy.hint'][language]}</p>
      {PRIVACY_TOPICS.map((topic) => (
        <section class="panel stack tight">
          <h2>{WORDS[`privacy.${topic}`][language]}</h2>
          <b class="good">{WORDS[`privacy.${topic}.kept`][language]}</b>
          <p>{WORDS[`privacy.${topic}.use`][language]}</p>
        </section>
      ))}
      <a href={pathOf('delete-account', language)}>{WORDS.deleteAccount[language]}</a>
    </Frame>
  );
}

export interface Deletion {
  step: 'email' | 'code' | 'deleted' | 'noAccount';
  email?: string;
  refusal?: string;
}

function DeletionForm({ language, step, email, refusal }: Deletion & { language: Language }): VNode {
  const path = pathOf('delete-account', language);
  const asksCode = step === 'code';
  return (
    <form class="panel stack" method="post" action={path}>
      {refusal && (
        <p class="notice alert" role="alert">
          {refusal}
        </p>
      )}
      {asksCode && (
        <p>
          {WORDS.codeSent[language]} <b>{email}</b>
          <input type="hidden" name="email" value={email} />
        </p>
      )}
      <label class="field stack tight">
        {WORDS[asksCode ? 'code' : 'email'][language]}
        {asksCode ? (
          <input class="box" name="code" inputMode="numeric" autocomplete="one-time-code" required />
        ) : (
          <input class="box" name="email" type="email" autocomplete="email" value={email} required />
        )}
      </label>
      <button class="button">{WORDS[asksCode ? 'deleteForGood' : 'sendCode'][language]}</button>
      {asksCode && <a href={path}>{WORDS.startAgain[language]}</a>}
    </form>
  );
}

export function DeleteAccountPage({ deletion, ...props }: PageProps & { deletion: Deletion }): VNode {
  const { language } = props;
  const { step } = deletion;
  return (
    <Frame {...props} page="delete-account" title={WORDS.deleteAccount[language]}>
      {step === 'deleted' || step === 'noAccount' ? (
        <p class="notice done" role="status">
          {WORDS[step][language]}
        </p>
      ) : (
        <>
          <p>{WORDS.inApp[language]}</p>
          <p>{WORDS['delete.message'][language]}</p>
          <p>{WORDS.lastOwner[language]}</p>
          <DeletionForm {...deletion} language={language} />
        </>
      )}
      <a href={pathOf('privacy', language)}>{WORDS.privacy[language]}</a>
    </Frame>
  );
}
