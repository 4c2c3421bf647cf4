import type { Server, ServerConfig } from '../../types/server';
import { INVISIBLE_MARK } from '../invisibleMarks';

/** Panels make equal names unique for Clash with these, which nobody can see. */
const BLANKS = new RegExp(`\\s|${INVISIBLE_MARK.source}`, 'g');
const FIRST_NUMBER = 2;

function getNameKey(name: string): string {
  return name.replace(BLANKS, '');
}

/** Returns `server` with the name that it had before `numberDuplicateNames`. */
export function removeNameNumber(
  server: ServerConfig & Pick<Server, 'unnumberedName'>,
): ServerConfig {
  const { unnumberedName } = server;
  return unnumberedName === undefined
    ? server
    : { ...server, name: unnumberedName };
}

/** Gives the new version of a server the number of `previous`, unless it is renamed. */
export function keepNameNumber(server: Server, previous: Server): Server {
  const { name, unnumberedName } = previous;
  return server.name === unnumberedName
    ? { ...server, name, unnumberedName }
    : server;
}

/**
 * Appends a number, as in "Oslo (2)", to each repeated name in `servers`. A name
 * stays with the server that had it in `previousServers`.
 */
export function numberDuplicateNames(
  servers: Server[],
  previousServers: Server[],
): Server[] {
  const previousNames = new Map(
    previousServers.map(({ id, name }) => [id, name]),
  );
  const keepsName = ({ id, name }: Server): boolean =>
    previousNames.get(id) === name;
  const ownersByKey = new Map<string, Server>();
  for (const server of servers) {
    const key = getNameKey(server.name);
    const owner = ownersByKey.get(key);
    if (!owner || (keepsName(server) && !keepsName(owner))) {
      ownersByKey.set(key, server);
    }
  }
  if (ownersByKey.size === servers.length) {
    return servers;
  }

  const nextNumbers = new Map<string, number>();
  function appendNumber(server: Server): Server {
    const unnumberedName = server.unnumberedName ?? server.name;
    const key = getNameKey(unnumberedName);
    let number = nextNumbers.get(key) ?? FIRST_NUMBER;
    while (ownersByKey.has(`${key}(${number})`)) {
      number += 1;
    }
    nextNumbers.set(key, number + 1);
    return { ...server, name: `${unnumberedName} (${number})`, unnumberedName };
  }

  const owners = new Set(ownersByKey.values());
  return servers.map(server =>
    owners.has(server) ? server : appendNumber(server),
  );
}
