const PEM_BEGIN = /-----BEGIN ((?:[A-Z]+ )?PRIVATE KEY)-----/;
const PEM_HEADERS = /(?:Proc-Type|DEK-Info): ?\S+/g;
/** Base64 of the magic bytes `openssh-key-v1`. */
const OPENSSH_PREFIX = 'b3BlbnNzaC1rZXktdjE';
/** Base64 of the magic bytes and the cipher name `none`. */
const UNENCRYPTED_OPENSSH_PREFIX = `${OPENSSH_PREFIX}AAAAABG5vbmU`;

function formatPem(label: string, body: string): string {
  const headers = body.match(PEM_HEADERS);
  return [
    `-----BEGIN ${label}-----`,
    ...(headers ? [...headers, ''] : []),
    ...body.replace(PEM_HEADERS, '').trim().split(/\s+/),
    `-----END ${label}-----\n`,
  ].join('\n');
}

/**
 * Returns the PEM block in `text`, or null without one. Restores line breaks that
 * became spaces, and the BEGIN and END lines that Hiddify links omit.
 */
export function parsePrivateKey(text: string): string | null {
  if (text.trimStart().startsWith(OPENSSH_PREFIX) && !text.includes('-')) {
    return formatPem('OPENSSH PRIVATE KEY', text);
  }
  const match = PEM_BEGIN.exec(text);
  if (!match) {
    return null;
  }
  const [beginLine, label = ''] = match;
  const start = match.index + beginLine.length;
  const end = text.indexOf(`-----END ${label}-----`, start);
  return end < 0 ? null : formatPem(label, text.slice(start, end));
}

export function isPrivateKeyEncrypted(text: string): boolean {
  return text.includes(OPENSSH_PREFIX)
    ? !text.includes(UNENCRYPTED_OPENSSH_PREFIX)
    : /BEGIN ENCRYPTED|4,ENCRYPTED/.test(text);
}
