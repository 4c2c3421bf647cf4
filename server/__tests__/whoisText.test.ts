import fc from 'fast-check';
import moment from 'moment';

import { parseWhoisResponse } from '../whois/text/response';

function parseRegistration(text, domain = 'example.com') {
  return parseWhoisResponse(text, domain).registration;
}

const LAYOUTS = {
  'keys with values': `
Registrar: Example Registrar
Registrant Name: Domain Administrator
Registrant Organization: Example Org
Creation Date: 2011-03-04
Registry Expiry Date: 2031-03-04
Name Server: NS2.EXAMPLE.NET
Name Server: ns1.example.net.
Name Server: ns2.example.net`,
  'headings with indented values': `
    Registrant:

        Example Org
        1 Example Street

    Registrar:
        Example Registrar [Tag = EXAMPLE]
        URL: https://registrar.example

    Relevant dates:
        Registered on 4th March 2011 at 00:00:00.000
        Expiry date:  04-Mar-2031

    Name servers:
        ns1.example.net   192.0.2.1  2001:db8::1
        ns2.example.net

    See registry.example for the terms.`,
  'headings without a colon and padded keys': `
created.......: 2011.03.04 12:00:00
expires.......: 2031.03.04 12:00:00
nameservers...: ns1.example.net. [192.0.2.1]
                ns2.example.net. [2001:db8::2]

Holder

name..........: Example Org

Registrar
  Organization: Example Registrar
  Name:         EXAMPLE-REG`,
  'bracketed keys': `
[ A notice in brackets: not a field ]
g. [Organization]   Example Org
p. [Name Server]    ns1.example.net
p. [Name Server]    ns2.example.net
[Registrar]         Example Registrar
[Created on]        2011/03/04
[Expires on]        2031/03/04`,
  'tabs, sentences and remarks in keys': `
Registrar\tExample Registrar (https://registrar.example)
Company English Name (as registered): Example Org
Record created on 2011-03-04 (YYYY-MM-DD)
Record expires on 2031-03-04 (YYYY-MM-DD)

Name servers
----------------
ns1.example.net
ns2.example.net`,
  'contacts referenced by handle': `
domain:     example.com
DNS:        example.com
holder-c:   EX1-NIC
tech-c:     EX2-NIC
nserver:    ns1.example.net
nserver:    ns2.example.net
created:    20110304 #1234
paid-till:  2031-03-04

registrar:    REG-1
organization: Example Registrar
registered:   1999-01-01

nic-hdl:    EX2-NIC
contact:    Example Hosting

contact:    Example Org
nic-hdl:    EX1-NIC`,
  'headings marked with asterisks': `
** Registrant:
   Example Org

** Registrar:
NIC Handle\t\t: exr1
Organization Name\t: Example Registrar

** Domain Servers:
ns1.example.net 192.0.2.1
ns2.example.net

** Additional Info:
Created on..........: 2011-Mar-04.
Expires on..........: 2031-Mar-04.`,
  'numbered keys and padded values': `
Domain Holder:....Example Org
Registrar:........Example Registrar (R12-EXAMPLE)
registration:.....04-March-2011
Exp date:.........4 Mar 2031
NS 1:.............ns1.example.net
NS 2:.............ns2.example.net`,
  'keys in two languages and zone records': `
Data de registo / Creation Date (dd/mm/yyyy): 04/03/2011
Data de expiração / Expiration Date (dd/mm/yyyy): 04/03/2031
Registrar: Example Registrar

Titular / Registrant
    Example Org

Nameserver: example.com\tNS\tns1.example.net.
Nameserver: example.com\tNS\tns2.example.net.
Nameserver: example.com\tMX\t10 mail.example.net.`,
  'Spanish keys and list items': `
Titular:
Example Org\t\towner@example.net

Agente Registrador: Example Registrar
Fecha de Creación: 2011-03-04
Fecha de Vencimiento: 2031-03-04

Servidor(es) de Nombres de Dominio:

- ns1.example.net
- ns2.example.net`,
};

describe.each(Object.entries(LAYOUTS))('%s', (_title, text) => {
  test.each(['\n', '\r\n'])('are read with line ending %j', lineEnding => {
    expect(parseRegistration(text.replaceAll('\n', lineEnding))).toEqual({
      registered: true,
      registrar: 'Example Registrar',
      registrant: 'Example Org',
      redacted: false,
      created: '2011-03-04',
      expires: '2031-03-04',
      nameservers: ['ns1.example.net', 'ns2.example.net'],
      partial: false,
    });
  });
});

test.each([
  'nic-hdl: EX2-NIC\norganization: Example Hosting\ncreated: 1999-01-01',
  'Technical Contacts\n  Organization: Example Hosting\n  Created: 1999-01-01',
])("a contact's fields are not attributed to the domain (%#)", contact => {
  expect(
    parseRegistration(`nserver: ns.example.net\n\n${contact}`),
  ).toMatchObject({ created: null, registrant: null, redacted: false });
});

test.each([
  'REDACTED FOR PRIVACY',
  'NOT DISCLOSED!',
  'Not displayed due to GDPR',
  'Private Person',
  'Example Whois Privacy Ltd',
])('the registrant "%s" is redacted', name => {
  expect(parseRegistration(`Status: ok\nRegistrant: ${name}`)).toMatchObject({
    registrant: null,
    redacted: true,
  });
});

test.each(['EX123456', 'EX1-NIC', 'NO OBJECT FOUND!'])(
  'the unresolved contact "%s" is not a registrant',
  value => {
    expect(
      parseRegistration(`Status: ok\nholder: ${value}`).registrant,
    ).toBeNull();
  },
);

test.each([
  'No registrar listed. The registry manages this domain.',
  'N/A',
  '(none)',
  '---',
  'not.defined.',
  '\n\nThis data is for information only.',
])('the registrar %j is null', value => {
  expect(
    parseRegistration(`Status: ok\nRegistrar: ${value}`).registrar,
  ).toBeNull();
});

test.each([
  'Name Servers:\n  NS1.EXAMPLE.NET (192.0.2.1)  NS2.EXAMPLE.NET (2001:db8::2)',
  'DNS servers: ns1.example.net, ns2.example.net',
  'DNS servers\nName...: ns1.example.net.\nName...: ns2.example.net.',
  'Name Server: ns1.example.net not.defined.\nName Server: ns2.example.net',
  'Nameservers:\nns1.example.net\nns2.example.net\nSee example.org for terms',
  'Server: whois.example.org\nnserver: ns1.example.net\nnserver: ns2.example.net',
])('%j has two nameservers', text => {
  expect(parseRegistration(text).nameservers).toEqual([
    'ns1.example.net',
    'ns2.example.net',
  ]);
});

test.each([
  'Trademark Registration Date',
  'Registrant Created',
  'option expiration date',
  'Renew date',
  'Updated Date',
])('"%s" is not a date of the registration', key => {
  expect(parseRegistration(`Status: ok\n${key}: 2011-03-04`)).toMatchObject({
    created: null,
    expires: null,
  });
});

test('the expiry date is preferred to the renewal date', () => {
  const text = 'Renewal date: 2030-03-04\nExpiry date: 2031-03-04';

  expect(parseRegistration(text).expires).toBe('2031-03-04');
});

test.each([
  ['25/12/2020', '2011-04-03'],
  ['12/25/2020', '2011-03-04'],
  ['12/25/2020, 25/12/2020', null],
])('beside %s, the date 03/04/2011 is %s', (otherDates, expected) => {
  const text = `Created: 03/04/2011\nUpdated: ${otherDates}`;

  expect(parseRegistration(text).created).toBe(expected);
});

test("a host's registrar is not attributed to the domain", () => {
  const text = `Server Name: EXAMPLE.COM.EXAMPLE.NET
Registrar: Other Registrar

Domain Name: EXAMPLE.COM
Registrar: Example Registrar`;

  expect(parseRegistration(text).registrar).toBe('Example Registrar');
});

test('a domain with only a registrar is registered', () => {
  const text = 'Domain: example.com\nRegistrar: Example Registrar';

  expect(parseRegistration(text).registered).toBe(true);
});

test('a disclosed organization is kept when the name is redacted', () => {
  const text =
    'Status: ok\nRegistrant Name: REDACTED\nRegistrant Organization: Example Org';

  expect(parseRegistration(text)).toMatchObject({
    registrant: 'Example Org',
    redacted: false,
  });
});

test.each([
  'Creation Date: 2011-03-04',
  'Creation Date: 04/03/2011',
  'Creation Date: before 1996',
  'Name Server: ns.example.net',
  'Status: ACTIVE',
  'registration status: in quarantine',
  'changed: 2011-03-04',
])('"%s" outranks the legal notice', field => {
  const notice =
    'No match is not proof of availability.\nQuery limit exceeded?';

  expect(parseRegistration(`${field}\n\n${notice}`).registered).toBe(true);
});

test.each([
  'No match for "EXAMPLE.COM".',
  '%% NOT FOUND',
  '%ERROR:101: no entries found',
  'domain "example.com" not found.',
  'The queried object does not exist: example.com',
  'Domain: example.com\nStatus: free',
  'query_status: 220 Available',
  'example.com is free',
  'This domain name has not been registered.',
  '"example.com" not found.',
  'We do not have an entry that matches this query.',
  'Sin_Objeto/Object_Not_Found',
  'Above domain name is not registered here.',
  '% No data was found for this request.',
  'Available\nDomain: example.com',
  'Domain example.com is available for purchase',
  'Sorry, domain name example.com does not exist!',
  'There is no information about this domain.',
  'example.com: no existe',
  'The domain cannot be found.',
  'No records matched.',
  'example.com is still available',
  'Registrar: Example Registrar\nDomain: example.com\nStatus: Not Registered',
])('%j means not registered', text => {
  expect(parseRegistration(text).registered).toBe(false);
});

test.each([
  '',
  '<html><title>404 Not Found</title></html>',
  'Rate limit exceeded\nNo data found',
  'Not available for registration.',
  'Domain example.com is not available',
  'Domain: example.com\nStatus: reserved',
  'HTTP/1.1 404 Not Found',
  'Your address is not registered.',
  'You are not registered.',
  'TLD not found',
  'The terms of use are\navailable.',
  'Domain data is available at https://registry.example/',
  'If a record is not found, the name may be available for registration.',
])('%j is an error', text => {
  expect(() => parseRegistration(text)).toThrow(
    expect.objectContaining({ code: 'upstream_failure' }),
  );
});

test('only the first 1,000 lines are parsed', () => {
  const lines = Array.from(
    { length: 1001 },
    (_value, index) => `nserver: ns${index}.example.net`,
  );

  expect(parseRegistration(lines.join('\n')).nameservers).toHaveLength(1000);
});

test('shuffled lines that include a nameserver are always registered', () => {
  const allLines = Object.values(LAYOUTS).join('\nNo match\n').split('\n');
  const lineArbitrary = fc.oneof(fc.constantFrom(...allLines), fc.string());
  const property = fc.property(fc.array(lineArbitrary), lines => {
    const text = [...lines, 'nserver: ns.example.net'].join('\n');
    expect(parseRegistration(text).registered).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('any combination of key, separator and date format gives the same date', () => {
  const dateArbitrary = fc.date({
    min: new Date('1985-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  const property = fc.property(
    fc.constantFrom(
      'Created',
      'creation_date',
      'DOMAIN CREATE DATE',
      'Date of registration',
      'Entry created (UTC)',
    ),
    fc.constantFrom(':', ' : ', '.....: ', ':.....', ':\t', ':\r\n\t'),
    fc.constantFrom(
      'YYYY-MM-DD',
      'YYYYMMDD',
      'D.M.YYYY',
      'DD/MMM/YYYY',
      'dddd Do MMMM YYYY',
      'ddd, MMM DD, YYYY',
      'ddd MMM D HH:mm:ss YYYY',
      'ddd MMM DD HH:mm:ss [EDT] YYYY',
    ),
    dateArbitrary,
    (key, separator, format, date) => {
      const text = key + separator + moment.utc(date).format(format);
      expect(parseRegistration(text).created).toBe(
        date.toISOString().slice(0, 10),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
