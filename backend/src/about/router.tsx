// Serves the privacy page, and the page where someone without the app deletes their account.
import { accountApi } from '@pedhi/core/api/team/accounts';
import { check } from '@pedhi/core/api/problems';
import { type FieldProblem, Refusal } from '@pedhi/core/api/refusals';
import { type Language, LANGUAGES } from '@pedhi/core/rules/language';
import { eq } from 'drizzle-orm';
import { type Request, Router } from 'express';
import { users } from '../db/schema/accounts.ts';
import { transact } from '../db/scope.ts';
import { redeemSignInCode, sendSignInCode } from '../features/team/accounts/sign-in-codes.ts';
import { deleteAccount } from '../flows/delete-account.ts';
import { withStatusOf } from '../http/faults.ts';
import { askedLanguage } from '../http/identity.ts';
import { networkOf } from '../http/network.ts';
import type { Visit } from '../http/route.ts';
import type { Services } from '../services.ts';
import { sendPage } from '../storefront/pages/frame.tsx';
import { securityHeaders } from '../storefront/router.ts';
import { readForm, type Typed } from '../storefront/shop.ts';
import { DeleteAccountPage, type Deletion, PrivacyPage } from './pages.tsx';

const languageOf = (request: Request): Language =>
  LANGUAGES.find((language) => language === request.query.lang) ?? askedLanguage(request) ?? 'en';

/** The form's first post holds an email, and its second the code that was mailed there too. */
async function takeStep(visit: Visit, typed: Typed): Promise<Deletion> {
  if (typed.code === undefined) {
    const { email } = check(accountApi.requestCode.input, typed, visit.language);
    await sendSignInCode(visit, email, false);
    return { step: 'code', email };
  }
  const { email, code } = check(accountApi.signIn.input, typed, visit.language);
  await redeemSignInCode(visit, email, code);
  return transact(visit.services, visit, async (transaction) => {
    const [user] = await transaction.db.select().from(users).where(eq(users.email, email));
    if (user) await deleteAccount({ ...transaction, user });
    return { step: user ? 'deleted' : 'noAccount' };
  });
}

function textOf(refusal: Refusal, language: Language): string {
  const { message, details } = refusal.toBody(language);
  return (details as { fields?: FieldProblem[] } | undefined)?.fields?.[0]?.message ?? message;
}

export function aboutRouter(services: Services): Router {
  const propsFor = (request: Request): { language: Language; contact?: string } => ({
    language: languageOf(request),
    contact: services.settings.CONTACT_EMAIL,
  });

  return Router()
    .use(securityHeaders)
    .get('/privacy', (request, response) =>
      sendPage(undefined, response, <PrivacyPage {...propsFor(request)} />),
    )
    .get('/delete-account', (request, response) =>
      sendPage(
        undefined,
        response,
        <DeleteAccountPage {...propsFor(request)} deletion={{ step: 'email' }} />,
      ),
    )
    .post('/delete-account', async (request, response) => {
      const language = languageOf(request);
      const typed = await readForm(request, response);
      const deletion = await takeStep({ services, language, address: networkOf(request) }, typed).catch(
        (fault: unknown): Deletion => {
          if (!(fault instanceof Refusal)) throw fault;
          withStatusOf(response, fault);
          const step = typed.code === undefined ? 'email' : 'code';
          return { step, email: typed.email, refusal: textOf(fault, language) };
        },
      );
      sendPage(undefined, response, <DeleteAccountPage {...propsFor(request)} deletion={deletion} />);
    });
}
