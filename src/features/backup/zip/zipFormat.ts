// Signatures and field offsets are those of PKWARE's .ZIP File Format Specification, section 4.3.

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const LOCAL_HEADER_BYTES = 30;
export const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
export const DIRECTORY_HEADER_BYTES = 46;
export const END_RECORD_SIGNATURE = 0x06054b50;
export const END_RECORD_BYTES = 22;
export const STORED_METHOD = 0;
export const DEFLATED_METHOD = 8;
