// The web app's entry point.
import './no-eval';
import { start } from '@/src/start';
import { browserDevice } from './device/browser-device';
import { followLinkAfterSignIn } from './first-link';
import { fetchScreensLater, routes } from './routes';
import { matchScrollBarsToTheme } from './scroll-bars';
import { shareSessionBetweenTabs } from './tabs';

const { session } = start(browserDevice, routes);
shareSessionBetweenTabs(session);
followLinkAfterSignIn(session);
fetchScreensLater(session);
matchScrollBarsToTheme(session);
