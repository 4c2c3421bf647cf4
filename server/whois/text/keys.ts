// The keys that registries use for each field, as normalized by parseFields.
// A key can start with its section: "registrar name" also matches "Name:"
// under the heading "Registrar:". Name keys are in order of preference.

export const CREATED_KEYS = [
  'created',
  'created date',
  'created on',
  'creation date',
  'domain created',
  'domain dateregistered',
  'domain name commencement date',
  'domain record activated',
  'domain registered',
  'domain registration date',
  'first registration date',
  'record created',
  'record created on',
  'registered',
  'registered date',
  'registered on',
  'registration date',
  'registration time',
];

export const EXPIRES_KEYS = [
  'domain datebilleduntil',
  'domain expiration date',
  'domain expires',
  'expiration date',
  'expiration time',
  'expire',
  'expire date',
  'expires',
  'expires on',
  'expiry date',
  'paid till',
  'record expires on',
  'record will expire on',
  'registrar registration expiration date',
  'registry expiry date',
  'renewal date',
  'valid until',
  'validity',
];

export const NAMESERVER_KEYS = [
  'dns',
  'domain name servers',
  'domain nameservers',
  'domain servers',
  'domain servers in listed order',
  'host name',
  'hostname',
  'name server',
  'name servers',
  'name servers information',
  'nameserver',
  'nameservers',
  'ns name 01',
  'ns name 02',
  'ns name 03',
  'ns name 04',
  'nserver',
  'primary server',
  'secondary server',
];

export const REGISTRAR_KEYS = [
  'registrar organization',
  'registrar name',
  'registrar',
  'sponsoring registrar',
  'sponsoring registrar organization',
  'registration service provider',
  'authorized agency',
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
  'holder',
  'holder name',
  'holder c',
  'holder english name',
  'company english name',
  'network service name',
  'owner',
  'owner contact organization',
  'owner contact name',
  'organization using domain name organization name',
  'organization using domain name name',
];

/** These name the registrant when they are outside any contact's paragraph. */
export const OWNER_KEYS = ['organization', 'organisation', 'org', 'person'];

export const CONTACT_NAME_KEYS = [
  ...OWNER_KEYS,
  'personname',
  'name',
  'contact',
];

export const HANDLE_KEYS = ['nic hdl', 'nic hdl br', 'contact'];

export const STATUS_KEYS = ['status', 'domain status', 'query status'];

export const REFERRAL_KEYS = ['registrar whois server', 'whois server'];
