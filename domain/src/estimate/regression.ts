export interface Sample {
  features: number[];
  target: number;
  weight: number;
}

/** Ridge penalty on the distance from the prior coefficients, in units of sample weight. */
const RIDGE_PENALTY = 20;
const REWEIGHT_COUNT = 20;
const SOLVER_ITERATION_COUNT = 100;
const MIN_RESIDUAL = 0.01;

export function computeDotProduct(left: number[], right: number[]): number {
  return left.reduce((sum, value, index) => sum + value * (right[index] ?? 0), 0);
}

interface Equation {
  factors: number[];
  constant: number;
}

/** Gauss–Seidel iteration, which converges because normal equations are positive definite. */
function solveEquations(equations: Equation[], initialValues: number[]): number[] {
  const values = [...initialValues];
  for (let iteration = 0; iteration < SOLVER_ITERATION_COUNT; iteration++) {
    equations.forEach(({ factors, constant }, index) => {
      const residual = constant - computeDotProduct(factors, values);
      values[index] = (values[index] ?? 0) + residual / (factors[index] ?? 1);
    });
  }
  return values;
}

/** Ridge quantile regression by iteratively reweighted least squares. No `samples` gives `prior`. */
export function fitQuantile(samples: Sample[], quantile: number, prior: number[]): number[] {
  let coefficients = prior;
  for (let iteration = 0; iteration < REWEIGHT_COUNT; iteration++) {
    const equations = prior.map((value, row) => ({
      factors: prior.map((_, column): number => (column === row ? RIDGE_PENALTY : 0)),
      constant: RIDGE_PENALTY * value,
    }));
    for (const { features, target, weight } of samples) {
      const residual = target - computeDotProduct(features, coefficients);
      const slope = residual > 0 ? quantile : 1 - quantile;
      const scale = (weight * slope) / Math.max(Math.abs(residual), MIN_RESIDUAL);
      equations.forEach((equation, row) => {
        const { factors } = equation;
        const rowScale = scale * (features[row] ?? 0);
        equation.constant += rowScale * target;
        for (let column = 0; column < factors.length; column++)
          factors[column] = (factors[column] ?? 0) + rowScale * (features[column] ?? 0);
      });
    }
    coefficients = solveEquations(equations, coefficients);
  }
  return coefficients;
}
