const IMAGE_FORMATS = [
  // JPEG: the start-of-image and end-of-image markers.
  { header: [0xff, 0xd8, 0xff], trailer: [0xff, 0xd9] },
  // PNG: the signature, and the IEND chunk with its checksum.
  { header: [0x89, 0x50, 0x4e, 0x47], trailer: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82] },
];

/** Encoders may pad a file after its trailer. */
const MAX_PADDING_BYTES = 16;

function hasBytesAt(bytes: Uint8Array, offset: number, expected: number[]): boolean {
  return expected.every((byte, index) => bytes[offset + index] === byte);
}

/** Whether `bytes` is a JPEG or PNG that is not cut short. */
export function isWholeImage(bytes: Uint8Array): boolean {
  return IMAGE_FORMATS.some(({ header, trailer }) => {
    const tail = bytes.subarray(-trailer.length - MAX_PADDING_BYTES);
    return (
      hasBytesAt(bytes, 0, header) && tail.some((_, offset) => hasBytesAt(tail, offset, trailer))
    );
  });
}
