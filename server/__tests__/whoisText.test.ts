import fc from 'fast-check';

import { parseWhoisDate } from '../whois/text/dates';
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
])('%j means not registered', text => {
  expect(parseRegistration(text).registered).toBe(false);
});

test.each([
  '',
  '<html><title>404 Not Found</title></html>',
  'Rate limit exceeded\nNo data found',
  'Not available for registration.',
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

test.each([
  ['2011-03-04T05:06:07.89Z', 'com', '2011-03-04T05:06:07Z'],
  ['2011-03-04T22:00:00-0700', 'com', '2011-03-05T05:00:00Z'],
  ['2011-03-04 05:06:07+03', 'ua', '2011-03-04T02:06:07Z'],
  ['2011-03-04 08:00:00 (UTC+8)', 'tw', '2011-03-04T00:00:00Z'],
  ['2011-03-04 23:59:59', 'cn', '2011-03-04'],
  ['2011. 03. 04.', 'kr', '2011-03-04'],
  ['Fri Mar 4 2011', 'be', '2011-03-04'],
  ['4.3.2011 00:00:00', 'fi', '2011-03-04'],
  ['03/04/2011', 'tk', '2011-03-04'],
  ['25/03/2011', 'com', '2011-03-25'],
  ['03/25/2011', 'com', '2011-03-25'],
  ['03/04/2011', 'com', null],
  ['2011-02-30', 'com', null],
  ['0001-01-01T00:00:00Z', 'com', null],
  ['before 1996', 'uk', null],
])('the date "%s" from .%s is %s', (text, tld, expected) => {
  expect(parseWhoisDate(text, `example.${tld}`)).toBe(expected);
});
