import type { ServerConfig } from '../../types/server';
import { getFieldValues } from '../protocols/fieldValues';
import type { FormField } from '../protocols/types';
import { getUnsupportedFeature } from './unsupportedFeature';
import { validateFields } from './validateFields';

export interface ServerProblem {
  /** The first field that is missing or invalid. */
  invalidField?: FormField;
  unsupportedFeature?: string;
}

/** Selectors check whole groups on every change, and stored servers are immutable. */
const problemCache = new WeakMap<ServerConfig, ServerProblem>();

/** Returns why a stored server cannot connect. Both keys are absent when it can. */
export function getServerProblem(server: ServerConfig): ServerProblem {
  let problem = problemCache.get(server);
  if (!problem) {
    const { errors } = validateFields(server.protocol, getFieldValues(server));
    problem = {
      invalidField: Object.keys(errors)[0] as FormField | undefined,
      unsupportedFeature: getUnsupportedFeature(server) ?? undefined,
    };
    problemCache.set(server, problem);
  }
  return problem;
}
