/** The settings of a server that runs on this computer alone. */
export function localEnvironment(databaseUrl: string, publicUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    SMTP_URL: 'smtp://127.0.0.1:1025',
    MAIL_FROM: 'Kannwas <post@kannwas.example>',
    APP_SECRET: 'a secret for development and tests only',
    OPERATOR_NAME: 'Kannwas Beispiel GmbH',
    OPERATOR_ADDRESS: 'Beispielweg 1, 10115 Berlin',
    OPERATOR_EMAIL: 'betrieb@kannwas.example',
  };
}
