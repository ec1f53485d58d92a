// Renders the whole app, routes and all, on a device that lives in memory.
import { dirname } from 'node:path';
import { afterEach, jest } from '@jest/globals';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { Providers } from '@/src/providers';
import { createRuntime } from '@/src/runtime';
import { memoryStorage, memoryTokenStore } from '../../../test/support/memory-storage.ts';

configure({ asyncUtilTimeout: 30_000 });

const runtimes = [];
afterEach(() => {
  for (const { queries, device } of runtimes.splice(0)) {
    queries.clear();
    const [crash] = device.crashReports.report.mock.calls.flat();
    if (crash) throw crash;
  }
});

/** With a `person`, the app opens as they left it: signed in, in their business. */
export async function renderApp(backend, { person, path = '/', device } = {}) {
  const runtime = createRuntime({
    serverUrl: backend.url,
    storage: memoryStorage(),
    tokenStore: memoryTokenStore(),
    // A function, as on the phone: FlashList calls it, and the preset's ScrollView is a class.
    keyboard: {
      Provider: Fragment,
      ScrollView: (props) => <ScrollView {...props} />,
      AvoidingView: View,
      Footer: Fragment,
    },
    crashReports: { report: jest.fn() },
    passkeys: { supported: false },
    Map: null,
    ...device,
    location: { access: async () => 'denied', stopUpdates: async () => {}, ...device?.location },
  });
  runtime.queries.setDefaultOptions({
    queries: { ...runtime.queries.getDefaultOptions().queries, gcTime: Infinity },
  });
  runtimes.push(runtime);
  if (person) {
    await runtime.session.getState().signIn(person.token, person.user);
    await runtime.session.getState().remember({ business: await person.call(businessApi.getBusiness, {}) });
  }
  await runtime.session.getState().restore();
  // Not renderRouter, which switches to fake timers, under which a real server is never waited for.
  render(
    <Providers runtime={runtime}>
      <ExpoRoot context={getMockContext(dirname(require.resolve('../../app/_layout.tsx')))} location={path} />
    </Providers>,
  );
  return runtime;
}
