// Answers anything thrown as a page that a shopper can read.
import { refuse } from '@pedhi/core/api/refusals';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { asRefusal, withStatusOf } from '../../http/faults.ts';
import { REQUEST_ID_HEADER } from '../../http/request-log.ts';
import { chosenLanguage } from '../cookies.ts';
import { Document, Page, sendPage } from '../pages/frame.tsx';
import { BrowseButton, Empty } from '../pages/parts.tsx';
import type { Shop } from '../shop.ts';
import { translatorFor } from '../words.ts';

const NO_STORE_COLOUR = '#44464f';

export const notFound: RequestHandler = (_request, _response, next) => next(refuse.not_found());

export function showFault(log: Logger): ErrorRequestHandler {
  return (fault, request, response, _next) => {
    const known = asRefusal(fault);
    if (!known) log.error({ fault, requestId: response.get(REQUEST_ID_HEADER) }, 'store page failed');
    const refusal = known ?? refuse.server_fault();
    const { code, reason } = refusal;
    const shop = response.locals.shop as Shop | undefined;
    const language = shop?.language ?? chosenLanguage(request, response);
    const t = translatorFor(language);
    const closed = code === 'store_closed';
    const title = t(closed ? 'closed' : reason.status === 404 ? 'notFound' : 'failed');
    const message = (
      <Empty
        main
        icon={closed ? 'clock' : 'alert'}
        title={title}
        hint={code === 'not_found' ? t('notFoundHint') : reason[language]}
      >
        {shop && !closed && <BrowseButton />}
      </Empty>
    );
    sendPage(
      shop,
      withStatusOf(response, refusal),
      shop ? (
        <Page title={title}>{message}</Page>
      ) : (
        <Document title={title} language={language} colour={NO_STORE_COLOUR}>
          <main>{message}</main>
        </Document>
      ),
    );
  };
}
