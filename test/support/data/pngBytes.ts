import { Buffer } from 'buffer';

/** A PNG's header and end around `body`: enough for every check that needs no decoding. */
export function createPngBytes({ widthPx = 8, heightPx = 6, body = [] as ArrayLike<number> } = {}) {
  const header = Buffer.from('89504e470d0a1a0a0000000d49484452' + '00'.repeat(17), 'hex');
  header.writeUInt32BE(widthPx, 16);
  header.writeUInt32BE(heightPx, 20);
  const end = Buffer.from('0000000049454e44ae426082', 'hex');
  return new Uint8Array(Buffer.concat([header, Uint8Array.from(body), end]));
}
