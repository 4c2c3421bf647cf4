import { Buffer } from 'node:buffer';
import crypto from 'node:crypto';

import { createCipher } from '../../src/services/storage/cipher';

/** The production cipher on Node's implementation of the same API. */
export const nodeCipher = createCipher({ ...crypto, Buffer });
