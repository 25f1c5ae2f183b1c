export interface Point {
  x: number;
  y: number;
}

/**
 * Describes lines that should be horizontal. With `u` running from -1 to 1 across the text, the
 * line through (0, y) lies at `y + slope·u + curvature·u² + y·(convergence·u + bulge·u²)`.
 * Convergence is the effect of perspective; curvature and bulge are those of bent paper.
 */
export interface LineModel {
  slope: number;
  convergence: number;
  curvature: number;
  bulge: number;
}

type Term = keyof LineModel;

export interface LineModelOptions {
  /** The points are centred on the origin and lie within these distances of it. */
  halfWidth: number;
  halfHeight: number;
  /** The thickness of a line. */
  lineHeight: number;
}

const FLAT_MODEL: LineModel = { slope: 0, convergence: 0, curvature: 0, bulge: 0 };
const MAX_SLOPE = Math.tan((6 * Math.PI) / 180);
const MAX_STRETCH = 0.25;
const GRID_STEP_COUNT = 8;
/** A term is used only if it sharpens the lines noticeably, which keeps flat pages flat. */
const MIN_GAIN = 1.002;
const STRIP_COUNT = 4;

export function getLineOffset(model: LineModel, u: number): number {
  return model.slope * u + model.curvature * u * u;
}

export function getLineStretch(model: LineModel, u: number): number {
  return 1 + model.convergence * u + model.bulge * u * u;
}

/** Adds `weight` to `bins`, shared between the two bins around `position`. */
export function addToBins(bins: Float32Array, position: number, weight: number): void {
  const index = Math.floor(position);
  const fraction = position - index;
  bins[index] = (bins[index] ?? 0) + weight * (1 - fraction);
  bins[index + 1] = (bins[index + 1] ?? 0) + weight * fraction;
}

function sumSquares(bins: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < bins.length; index += 1) sum += (bins[index] ?? 0) ** 2;
  return sum;
}

/** The energy of the row projection, which peaks when `model` straightens the lines. */
function createScorer(
  points: Point[],
  { halfWidth, halfHeight, lineHeight }: LineModelOptions,
  stripCount: number,
): (model: LineModel) => number {
  const binSize = lineHeight / 5;
  const binCount = Math.ceil((4 * halfHeight + halfWidth) / binSize) + 2;
  const bins = new Float32Array(binCount * stripCount);
  return (model) => {
    if (Math.abs(model.convergence) + Math.abs(model.bulge) > MAX_STRETCH) return 0;
    bins.fill(0);
    for (const { x, y } of points) {
      const u = x / halfWidth;
      const stretch = getLineStretch(model, u);
      const strip = Math.min(stripCount - 1, Math.floor(((u + 1) / 2) * stripCount));
      const position = (y - getLineOffset(model, u)) / stretch / binSize + binCount * (strip + 0.5);
      // Without the weight, merely compressing the page would raise the energy.
      addToBins(bins, position, 1 / Math.sqrt(stretch));
    }
    return sumSquares(bins);
  };
}

function searchGrid(score: (model: LineModel) => number, options: LineModelOptions): LineModel {
  const maxSlope = MAX_SLOPE * options.halfWidth;
  const maxConvergence = Math.min(MAX_STRETCH, maxSlope / options.halfHeight);
  let best = { model: FLAT_MODEL, energy: score(FLAT_MODEL) * MIN_GAIN };
  for (let slopeStep = -GRID_STEP_COUNT; slopeStep <= GRID_STEP_COUNT; slopeStep += 1) {
    for (let step = -GRID_STEP_COUNT; step <= GRID_STEP_COUNT; step += 1) {
      const slope = (maxSlope * slopeStep) / GRID_STEP_COUNT;
      const model = {
        ...FLAT_MODEL,
        slope,
        convergence: (maxConvergence * step) / GRID_STEP_COUNT,
      };
      const energy = score(model);
      if (energy > best.energy) best = { model, energy };
    }
  }
  return best.model;
}

/** Hill climbing on `terms`, in ever smaller steps. */
function refineModel(
  initialModel: LineModel,
  terms: Term[],
  score: (model: LineModel) => number,
  { halfHeight, lineHeight }: LineModelOptions,
): LineModel {
  let best = { model: initialModel, energy: score(initialModel) };
  for (let distance = lineHeight; distance > lineHeight / 20; distance /= 2) {
    let previousEnergy = 0;
    while (best.energy > previousEnergy) {
      previousEnergy = best.energy;
      for (const term of terms) {
        const step = term === 'slope' || term === 'curvature' ? distance : distance / halfHeight;
        for (const change of [step, -step]) {
          const model = { ...best.model, [term]: best.model[term] + change };
          const energy = score(model);
          if (energy > best.energy * MIN_GAIN) best = { model, energy };
        }
      }
    }
  }
  return best.model;
}

/** Fits text lines. Narrow strips come first, so that no table column slips by a whole row. */
export function fitCurvedLines(points: Point[], options: LineModelOptions): LineModel {
  const terms: Term[] = ['slope', 'convergence', 'curvature', 'bulge'];
  const scoreStrips = createScorer(points, options, STRIP_COUNT);
  const localModel = refineModel(searchGrid(scoreStrips, options), terms, scoreStrips, options);
  const scorePage = createScorer(points, options, 1);
  // Page columns need not share baselines, and bending their lines to make them meet is no gain.
  const minStripEnergy = 0.99 * scoreStrips(localModel);
  const score = (model: LineModel): number =>
    scoreStrips(model) < minStripEnergy ? 0 : scorePage(model);
  return refineModel(localModel, terms, score, options);
}

export function fitStraightLines(points: Point[], options: LineModelOptions): LineModel {
  const score = createScorer(points, options, 1);
  return refineModel(searchGrid(score, options), ['slope', 'convergence'], score, options);
}
