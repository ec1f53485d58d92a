// The API client and the state of its connection.
import { createContext, use } from 'react';
import { I18nContext } from 'react-i18next';
import { useStore } from 'zustand';
import { type Api, NoAnswer, Refused } from './client';
import { ClosedFormSaved, FirstTrySaved } from './first-try';

export const ApiContext = createContext<Api>(null as never);

export function useApi(): Api {
  return use(ApiContext);
}

export function useOnline(): boolean {
  return useStore(useApi().connection, ({ online }) => online);
}

/** Words any failure for the user. */
export function useFailureText(): (failure: unknown) => string {
  // `useTranslation` would subscribe every button to language changes, since each calls this hook.
  const { i18n } = use(I18nContext);
  return (failure) => {
    if (failure instanceof Refused) return failure.message;
    if (failure instanceof NoAnswer) return i18n.t(failure.timedOut ? 'tooSlow' : 'noConnection');
    if (failure instanceof FirstTrySaved) return i18n.t('firstTrySaved');
    if (failure instanceof ClosedFormSaved) return i18n.t('closedFormSaved');
    return i18n.t('unexpected');
  };
}
