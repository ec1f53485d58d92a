// The settings that every server started from dev/ shares.
export function devSettings(databaseUrl: string, smtpUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    APP_SECRET: 'a secret that is only for development',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Pedhi <no-reply@pedhi.test>',
    RATE_LIMIT_PER_MINUTE: '1000000',
    GATEWAY_KEY: 'dev-key',
  };
}
