import type JSZip from 'jszip';

import { BackupError } from './backupError';

declare module 'jszip' {
  // jszip documents this method, but its type definitions omit it.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Passes each chunk of `stream` to `handleChunk`. The stream is paused meanwhile, and stays paused if it rejects. */
export function consumeZipStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  handleChunk: (chunk: Uint8Array, fraction: number) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // One compressed block unpacks into several chunks, which arrive even after `pause`.
    let queue = Promise.resolve();
    let pendingCount = 0;
    stream
      .on('data', (chunk, { percent }) => {
        stream.pause();
        pendingCount++;
        queue = queue.then(async () => {
          await handleChunk(chunk, percent / 100);
          pendingCount--;
          if (pendingCount === 0) stream.resume();
        });
        queue.catch(reject);
      })
      .on('error', (error) => {
        queue.then(() => reject(new BackupError('damaged', error.message)), reject);
      })
      .on('end', () => {
        queue.then(resolve, reject);
      })
      .resume();
  });
}
