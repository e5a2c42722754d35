export interface Sample {
  features: number[];
  target: number;
  weight: number;
}

/** `matrix` is square and row-major. */
interface NormalEquations {
  matrix: Float64Array;
  constants: Float64Array;
}

/** Ridge penalty on the distance from the prior coefficients, in units of sample weight. */
const RIDGE_PENALTY = 20;
const REWEIGHT_COUNT = 20;
const SOLVER_ITERATION_COUNT = 100;
const MIN_RESIDUAL = 0.01;

/** The dot product of `left` and the elements of `right` from `offset`. */
export function computeDotProduct(left: number[], right: ArrayLike<number>, offset = 0): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++)
    sum += (left[index] ?? 0) * (right[offset + index] ?? 0);
  return sum;
}

/** Gauss–Seidel iteration, which converges because `matrix` is positive definite. */
function solveEquations({ matrix, constants }: NormalEquations, initialValues: number[]): number[] {
  const values = [...initialValues];
  for (let iteration = 0; iteration < SOLVER_ITERATION_COUNT; iteration++) {
    constants.forEach((constant, row) => {
      const offset = row * values.length;
      const residual = constant - computeDotProduct(values, matrix, offset);
      values[row] = (values[row] ?? 0) + residual / (matrix[offset + row] ?? 1);
    });
  }
  return values;
}

function addSample(
  { matrix, constants }: NormalEquations,
  { features, target }: Sample,
  weight: number,
): void {
  for (let row = 0, index = 0; row < features.length; row++) {
    const factor = weight * (features[row] ?? 0);
    constants[row] = (constants[row] ?? 0) + factor * target;
    for (let column = 0; column < features.length; column++, index++)
      matrix[index] = (matrix[index] ?? 0) + factor * (features[column] ?? 0);
  }
}

/** Ridge quantile regression by iteratively reweighted least squares. No `samples` gives `prior`. */
export function* fitQuantile(
  samples: Sample[],
  quantile: number,
  prior: number[],
): Generator<void, number[]> {
  const size = prior.length;
  let coefficients = prior;
  for (let iteration = 0; iteration < REWEIGHT_COUNT; iteration++) {
    const equations = {
      matrix: new Float64Array(size * size),
      constants: Float64Array.from(prior, (value) => RIDGE_PENALTY * value),
    };
    for (let row = 0; row < size; row++) equations.matrix[row * size + row] = RIDGE_PENALTY;
    for (const sample of samples) {
      const residual = sample.target - computeDotProduct(sample.features, coefficients);
      const slope = residual > 0 ? quantile : 1 - quantile;
      addSample(
        equations,
        sample,
        (sample.weight * slope) / Math.max(Math.abs(residual), MIN_RESIDUAL),
      );
    }
    coefficients = solveEquations(equations, coefficients);
    yield;
  }
  return coefficients;
}
