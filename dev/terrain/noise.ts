import { createNoise2D } from 'simplex-noise';
import { createRandom } from '../createRandom';

const sampleSimplex = createNoise2D(createRandom(1889));

/** Fractal noise from about -1 to 1. Each octave halves the wavelength and the amplitude. */
export function sampleNoise(x: number, y: number, wavelength: number, octaveCount = 1): number {
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave += 1) {
    const frequency = (1 << octave) / wavelength;
    // The offset keeps different wavelengths and octaves uncorrelated at the origin.
    const offset = wavelength + octave * 17.3;
    sum += sampleSimplex(x * frequency + offset, y * frequency - offset) / (1 << octave);
  }
  return sum / (2 - 2 / (1 << octaveCount));
}

/** 0 at `start`, 1 at `end`, linear between them and constant outside. */
export function getRamp(value: number, start: number, end: number): number {
  return Math.max(0, Math.min(1, (value - start) / (end - start)));
}
