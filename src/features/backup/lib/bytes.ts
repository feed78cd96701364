const CRC32_POLYNOMIAL = 0xedb88320;

const CRC32_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) remainder = (remainder >>> 1) ^ (remainder & 1 ? CRC32_POLYNOMIAL : 0);
  return remainder;
});

/** Continues the CRC-32 `checksum` over `bytes`. A checksum starts at 0, and is a signed 32-bit integer. */
export function updateCrc32(checksum: number, bytes: Uint8Array): number {
  let remainder = ~checksum;
  for (let index = 0; index < bytes.length; index++) {
    remainder = (remainder >>> 8) ^ (CRC32_TABLE[(remainder ^ (bytes[index] ?? 0)) & 0xff] ?? 0);
  }
  return ~remainder;
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
