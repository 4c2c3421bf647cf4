import { selectName } from '../registration';
import { findValue, findValues, type Field } from './fields';
import * as keys from './keys';
import { isNotFoundLine } from './notices';

const CONTACT_SECTION_PATTERN = /^(registrant|registrar|holder|\w+ contacts?)$/;
/** A URL, a Nominet tag or a registry's ID, such as "(R12-EXAMPLE)". */
const REGISTRAR_SUFFIX_PATTERN =
  / ?(\( ?https?:[^)]*\)|\[Tag = [^\]]*\]|\(?\bR\d+-[A-Z]+\)?( \(\d+\))?)$/i;
/** One word with a long number ("E123456") or a numbered suffix ("EX1-NIC"). */
const HANDLE_PATTERN = /^\S*(\d{5}\S*|\d-[A-Z]+)$/;

/** Drops each paragraph that has one of `objectKeys` and does not name a domain. */
export function excludeObjects(fields: Field[], objectKeys: string[]): Field[] {
  const findParagraphs = (fieldKeys: string[]): Set<number> =>
    new Set(
      fields
        .filter(field => fieldKeys.includes(field.key))
        .map(field => field.paragraphIndex),
    );
  const objectParagraphs = findParagraphs(objectKeys);
  const domainParagraphs = findParagraphs(keys.DOMAIN_KEYS);
  return fields.filter(
    ({ paragraphIndex }) =>
      !objectParagraphs.has(paragraphIndex) ||
      domainParagraphs.has(paragraphIndex),
  );
}

/** Excludes contacts, which have their own creation dates and organizations. */
export function getDomainFields(fields: Field[]): Field[] {
  return excludeObjects(fields, keys.HANDLE_KEYS).filter(
    ({ section, key }) =>
      !CONTACT_SECTION_PATTERN.test(section) ||
      (key !== 'created' && !keys.OWNER_KEYS.includes(key)),
  );
}

/** If `value` is the handle of a contact's paragraph, returns that contact's name. */
function resolveHandle(fields: Field[], value: string): string {
  const definition = fields.findLast(
    (field, index) =>
      field.value === value &&
      (keys.HANDLE_KEYS.includes(field.key) ||
        (['registrar', 'domain registrant'].includes(field.key) &&
          fields[index - 1]?.paragraphIndex !== field.paragraphIndex)),
  );
  const paragraph = fields.filter(
    field => field.paragraphIndex === definition?.paragraphIndex,
  );
  return findValue(paragraph, keys.CONTACT_NAME_KEYS) ?? value;
}

export function readRegistrar(fields: Field[]): string | null {
  return selectName(
    findValues(fields, keys.REGISTRAR_KEYS).map(value =>
      resolveHandle(fields, value).replace(REGISTRAR_SUFFIX_PATTERN, ''),
    ),
  );
}

/** Returns the names in order of preference, without unresolved handles. */
export function readRegistrantNames(fields: Field[]): string[] {
  const values = findValues(fields, keys.REGISTRANT_KEYS);
  if (values.length === 0) {
    return findValues(getDomainFields(fields), keys.OWNER_KEYS);
  }
  return (
    values
      // A tab separates the name from further columns, such as an email address.
      .map(value => resolveHandle(fields, value).replace(/ *\t.*/, ''))
      .filter(name => !HANDLE_PATTERN.test(name) && !isNotFoundLine(name))
  );
}
