import type { ProbeErrorCode } from '../../types/probes';
import type { ToolErrorCode } from '../../types/toolResult';
import { ProbeError } from '../probeRunner';

export class ToolError extends Error {
  constructor(readonly code: ToolErrorCode) {
    super(`tool failed with code ${code}`);
  }
}

function convertProbeErrorCode(code: ProbeErrorCode): ToolErrorCode {
  switch (code) {
    case 'tunnel_unavailable':
      return 'network_changed';
    case 'certificate_invalid':
    case 'response_too_large':
      return 'bad_response';
    case 'cancelled':
    case 'invalid_request':
      return 'internal_error';
    default:
      return code;
  }
}

/** Converts the `code` of a probe whose peer was the backend. */
export function convertBackendErrorCode(code: ProbeErrorCode): ToolErrorCode {
  switch (code) {
    case 'timeout':
      return 'backend_timeout';
    case 'name_not_found':
    case 'refused':
    case 'unreachable':
    case 'not_tls':
    case 'certificate_invalid':
      return 'backend_unreachable';
    case 'bad_response':
    case 'response_too_large':
      return 'backend_bad_response';
    default:
      return convertProbeErrorCode(code);
  }
}

export function getToolErrorCode(error: unknown): ToolErrorCode {
  if (error instanceof ProbeError) {
    return convertProbeErrorCode(error.code);
  }
  return error instanceof ToolError ? error.code : 'internal_error';
}
