import {
  CONFIG_FIELDS,
  type Server,
  type ServerInput,
} from '../../types/server';
import { buildConfig } from '../import/buildConfig';
import { getFieldValues } from '../protocols/fieldValues';
import { validateFields } from '../validation/validateFields';
import { getConfirmations } from './confirmations';
import { hasSameDestination, hasSameProxy } from './destination';
import { keepNameNumber, removeNameNumber } from './uniqueNames';

type InputField = keyof ServerInput;

const INPUT_FIELDS: InputField[] = [...CONFIG_FIELDS, 'expiresAt'];

/** An edit of one of these holds only for the destination that it was made for. */
const LOGIN_FIELDS: InputField[] = [
  'protocol',
  'user',
  'password',
  'uuid',
  'privateKey',
  'privateKeyPassphrase',
  'presharedKey',
  'obfsPassword',
  'headers',
  'httpProxyUser',
  'httpProxyPassword',
];

/** Returns the values of `input`, absent ones too, that differ from `original`. */
function getChanges(
  original: ServerInput,
  input: ServerInput,
): Partial<ServerInput> {
  const fields = INPUT_FIELDS.filter(field => input[field] !== original[field]);
  return Object.fromEntries(fields.map(field => [field, input[field]]));
}

/** Returns what the editor saves for `server` when nothing is changed. */
function getInput(server: Server): ServerInput {
  const values = getFieldValues(removeNameNumber(server));
  const { config } = validateFields(server.protocol, values);
  return { ...config, expiresAt: server.expiresAt };
}

function createVersion(
  server: Server,
  input: ServerInput,
  providerVersion?: ServerInput,
): Server {
  const isEdited =
    providerVersion &&
    Object.keys(getChanges(providerVersion, input)).length > 0;
  const newVersion = {
    ...input,
    id: server.id,
    subscriptionId: server.subscriptionId,
    createdAt: server.createdAt,
    providerVersion: isEdited ? providerVersion : undefined,
    unnumberedName: undefined,
    ...getConfirmations(server, input),
  };
  return keepNameNumber(newVersion, server);
}

/** Applies the user's edit. A subscription's server keeps its provider's version. */
export function applyServerEdit(server: Server, input: ServerInput): Server {
  const { name } =
    input.name === server.name ? removeNameNumber(server) : input;
  const providerVersion = server.subscriptionId
    ? (server.providerVersion ?? getInput(server))
    : undefined;
  return createVersion(server, { ...input, name }, providerVersion);
}

export function resetServerEdits(server: Server): Server {
  const { providerVersion } = server;
  return providerVersion ? createVersion(server, providerVersion) : server;
}

/**
 * Applies the user's changes to `update`. The connection stays as in `edited` when
 * the result is invalid, or would send either side's login to the other's server.
 */
function mergeVersions(
  original: ServerInput,
  edited: ServerInput,
  update: ServerInput,
): ServerInput {
  const changes = getChanges(original, edited);
  const merged = { ...update, ...changes };
  const result = buildConfig(getFieldValues(merged));
  const wouldMoveLogin =
    LOGIN_FIELDS.some(field => field in changes) &&
    !(hasSameDestination(edited, update) && hasSameProxy(edited, merged));
  const connection =
    'error' in result || wouldMoveLogin ? edited : result.config;
  return { ...connection, name: merged.name, expiresAt: merged.expiresAt };
}

/** Applies the provider's new version of `server`, and keeps the user's edits. */
export function applyProviderUpdate(
  server: Server,
  update: ServerInput,
): Server {
  const { providerVersion } = server;
  return providerVersion
    ? createVersion(
        server,
        mergeVersions(providerVersion, getInput(server), update),
        update,
      )
    : createVersion(server, update);
}

/** Applies the plan's new expiry, unless the user has set another for `server`. */
export function applyPlanExpiry(server: Server, expiresAt?: string): Server {
  const { providerVersion } = server;
  return providerVersion
    ? applyProviderUpdate(server, { ...providerVersion, expiresAt })
    : { ...server, expiresAt };
}

/**
 * Returns `input`, which was typed over `openedServer`, with the changes that a
 * refresh has made to `currentServer` since. They would otherwise count as edits.
 */
export function rebaseInput(
  input: ServerInput,
  openedServer: Server,
  currentServer: Server,
): ServerInput {
  return openedServer === currentServer
    ? input
    : mergeVersions(getInput(openedServer), input, getInput(currentServer));
}
