import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  sampleUniform(minimum: number, maximum: number): number;
  sampleBoolean(probability: number): boolean;
  /** Samples a normal distribution with mean 0. */
  sampleNormal(standardDeviation: number): number;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const sampleFraction = () => uniformFloat64(generator);
  return {
    sampleUniform: (minimum, maximum) =>
      minimum + (maximum - minimum) * sampleFraction(),
    sampleBoolean: probability => sampleFraction() < probability,
    // Box-Muller transform.
    sampleNormal: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - sampleFraction())) *
      Math.cos(2 * Math.PI * sampleFraction()),
  };
}
