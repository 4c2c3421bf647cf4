// The keys that registries use for each field, as normalized by parseFields.
// The key of a name or nameserver can start with its section: "registrar name"
// also matches "Name:" under the heading "Registrar:". Arrays are in order of
// preference.

const DATE_QUALIFIERS =
  'domain|name|record|entry|registry|first|original|date|time|on|at|of|will|fecha|data|de|d';

/**
 * Matches a key that consists of one of `events` and any DATE_QUALIFIERS. Any
 * other word, as in "trademark registration date", denotes another event.
 */
function createDateKeyPattern(events: string): RegExp {
  return new RegExp(
    `^((${DATE_QUALIFIERS}) )*(date)?(${events})(date)?( (${DATE_QUALIFIERS}))*$`,
  );
}

export const CREATED_KEY_PATTERNS = [
  'created?|creation|registered|registration|commencement|creacion|registr?o|登録年月日',
  'activated|activation|assigned|valid from|activacion',
].map(createDateKeyPattern);

export const EXPIRES_KEY_PATTERNS = [
  '(registrar )?(registration )?exp(ire[sd]?|iry|iration)?|(paid|billed|valid) ?(till|until|to)|valid(ity)?|vencimiento|expiracion|corte|有効期限',
  'renewal',
].map(createDateKeyPattern);

export const CHANGED_KEY_PATTERNS = [createDateKeyPattern('changed')];

const NAMESERVER_NOUNS = [
  '(name ?|n|dns |domain )servers?',
  '(primary|secondary|third|fourth) (name ?)?server',
  'servers|dns|ns|host ?name',
  'serveurs?( de noms)?',
  'servidor(es)? de nombres?( de dominio)?',
].join('|');

export const NAMESERVER_KEY_PATTERN = new RegExp(
  `^((domain|primary|secondary) )?(${NAMESERVER_NOUNS})( (name|host ?name|information|list|in (the )?listed order))?$`,
);

export const STATUS_KEY_PATTERN =
  /^((domain|registration|query|epp) ?)?(status|state)$/;

export const DOMAIN_KEYS = ['domain', 'domain name', 'domainname'];

export const REGISTRAR_KEYS = [
  'registrar organization',
  'registrar organization name',
  'registrar name',
  'registrar',
  'sponsoring registrar',
  'sponsoring registrar organization',
  'registration service provider',
  'registered by',
  'authorized agency',
  'agente registrador',
  'current registrar',
  'current registar', // Spelled this way by the .kz registry.
];

export const REGISTRANT_KEYS = [
  'registrant organization',
  'registrant organisation',
  'registrant organization loc',
  'registrant org',
  'registrant contact organisation',
  'registrant',
  'registrant name',
  'registrant contact name',
  'registrant person',
  'domain registrant',
  'nom registrant',
  'domain holder organization',
  'domain holder',
  'holder',
  'holder name',
  'holder c',
  'holder english name',
  'company english name',
  'network service name',
  'domain owner',
  'owner organization',
  'owner orgname',
  'owner',
  'owner name',
  'owner contact organization',
  'owner contact name',
  'organization using domain name organization name',
  'organization using domain name name',
  'titular organizacion',
  'titular',
];

/** These name the registrant when they are outside any contact's paragraph. */
export const OWNER_KEYS = [
  'organization',
  'organisation',
  'org',
  'org name',
  'person',
];

export const CONTACT_NAME_KEYS = [
  ...OWNER_KEYS,
  'personname',
  'role',
  'name',
  'contact',
];

export const HANDLE_KEYS = ['nic hdl', 'nic hdl br', 'contact'];

export const HOST_OBJECT_KEYS = ['server name'];

export const REFERRAL_KEYS = ['registrar whois server', 'whois server'];
