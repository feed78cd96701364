import { createHash, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/src/services/cryptography';

export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
};
