// What two routes import joins the first web load. These two are heavy and of no use before the sign-in, so the
// app reaches them only through here. A session opens once they are loaded.

export type Catalogue = typeof import('./catalogue');
type PhoneChecks = typeof import('./phone-checks');

let modules: [Catalogue, PhoneChecks] | undefined;

export async function loadLateModules(): Promise<void> {
  modules = await Promise.all([import('./catalogue'), import('./phone-checks')]);
}

function loaded(): [Catalogue, PhoneChecks] {
  if (!modules) throw new Error('The late modules have not been loaded.');
  return modules;
}

export const catalogue = (): Catalogue => loaded()[0];

/** The phone-number check, and the schemas that include it. */
export const phoneChecks = (): PhoneChecks => loaded()[1];
