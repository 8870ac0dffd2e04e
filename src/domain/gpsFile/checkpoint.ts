/**
 * Awaited between chunks of work, so that the caller can show `progress` (0 to 1), yield to the
 * event loop, or cancel by rejecting.
 */
export type Checkpoint = (progress: number) => Promise<void>;

/** Maps the progress of one stage onto the range `start` to `end` of the whole task. */
export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
  return progress => checkpoint(start + progress * (end - start));
}

const CHUNK_LENGTH = 2000;

export async function mapInChunks<Input, Output>(
  inputs: readonly Input[],
  convert: (input: Input, index: number) => Output,
  checkpoint: Checkpoint,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (let offset = 0; offset < inputs.length; offset += CHUNK_LENGTH) {
    const chunk = inputs.slice(offset, offset + CHUNK_LENGTH);
    outputs.push(...chunk.map((input, index) => convert(input, offset + index)));
    await checkpoint(outputs.length / inputs.length);
  }
  return outputs;
}
