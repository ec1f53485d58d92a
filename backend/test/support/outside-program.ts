// Calls the API as a program that has only the docs would: it imports nothing of Pedhi's.
export function outsideProgram(serverUrl, headers = {}) {
  async function attempt(call, body, more) {
    const [method, path] = call.split(' ');
    const isFile = typeof body === 'string';
    const response = await fetch(`${serverUrl}/api/v1${path}`, {
      method,
      headers: {
        ...headers,
        ...(body && { 'Content-Type': isFile ? 'text/csv' : 'application/json' }),
        ...more,
      },
      body: isFile ? body : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  async function send(call, body, more) {
    const reply = await attempt(call, body, more);
    if (reply.status >= 300) throw new Error(`${call} answered ${reply.status}: ${reply.body.message}`);
    return reply.body;
  }

  return {
    attempt,
    send,
    in: (businessId) => outsideProgram(serverUrl, { ...headers, 'X-Business-Id': businessId }),
    /** `retype` is how its user types the email and the code. */
    async signIn(email, retype = (text) => text) {
      await send('POST /auth/codes', { email: retype(email) });
      const inbox = await fetch(`${serverUrl}/dev/inbox/messages?to=${encodeURIComponent(email)}`);
      const [code] = (await inbox.json()).flatMap(({ subject }) => /\b\d{6}\b/.exec(subject) ?? []);
      const { token, user } = await send('POST /auth/sessions', { email: retype(email), code: retype(code) });
      return { user, ...outsideProgram(serverUrl, { Authorization: `Bearer ${token}` }) };
    },
  };
}
