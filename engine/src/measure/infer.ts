import { BODY_BOUNDS_CM, roundToTenth, type BodyMeasures } from '@hemline/domain';
import { sum } from 'd3-array';
import { clamp, mix, sigmoid } from '../geometry';
import { observe, surpriseAt, type Belief, type Observation } from './belief';
import { DIMENSIONS, type Dimension, type Population, type Sighting } from './dimensions';
import populations from './populations.json';

type Measure = keyof BodyMeasures;

/** Errors that the sightings of one picture share, so that no number of them averages out. */
const SHARED_ERRORS = [
  // Perspective, hair and shoes all change the apparent height, and so the scale.
  { mean: 0, deviation: 0.02 },
  // How much wider than the body its clothes are.
  { mean: 0.04, deviation: 0.04 },
];

/** The survey measured soldiers. Everyone else varies more. */
const CIVILIAN_VARIANCE = 1.5;
/** The army has weight limits, so body fat varies most of all, by this much again. */
const BODY_FAT_VARIANCE = 4;
/** In squared deviations. Unusual hips in clothes may be a full skirt, but a bare trunk is the body. */
const OUTLIER_THRESHOLD = { default: 2, bareTrunk: 9 };
const TRUNK_WIDTHS: Dimension[] = ['chestWidth', 'waistWidth', 'hipWidth'];
/** Nine times in ten, a normal variable is within this many deviations of its mean. */
const NINE_IN_TEN = 1.645;

/** At a given height, these together stand for body fat. The waist alone understates large hips. */
const GIRTH_INDICES = (['chestCm', 'waistCm', 'hipsCm'] as const).map(girth =>
  DIMENSIONS.indexOf(girth),
);

/** Adds variance along the regression of every dimension on the sum of the log girths. */
function addBodyFatVariance(belief: Belief): Belief {
  const covarianceWithFat = belief.covariance.map(row => sum(GIRTH_INDICES, i => row[i]));
  const factor = BODY_FAT_VARIANCE / sum(GIRTH_INDICES, i => covarianceWithFat[i]);
  const covariance = belief.covariance.map((row, i) =>
    row.map((value, j) => value + factor * covarianceWithFat[i] * covarianceWithFat[j]),
  );
  return { ...belief, covariance };
}

function priorFor({ mean, covariance }: Population, heightCm: number): Belief {
  const means = [...mean, ...SHARED_ERRORS.map(error => error.mean)];
  const spread = (i: number, j: number) => {
    if (Math.max(i, j) < mean.length) return covariance[i][j] * CIVILIAN_VARIANCE;
    return i === j ? SHARED_ERRORS[i - mean.length].deviation ** 2 : 0;
  };
  const anyone = {
    mean: means,
    covariance: means.map((_, i) => means.map((_, j) => spread(i, j))),
  };
  const weights = means.map((_, i) => Number(DIMENSIONS[i] === 'height'));
  const height = { weights, value: Math.log(heightCm), variance: 0 };
  return addBodyFatVariance(observe({ ...anyone, evidence: 0 }, height));
}

function toObservation({ dimension, cm, doubt, clothed }: Sighting): Observation {
  const weights = [...DIMENSIONS.map(name => Number(name === dimension)), 1, clothed];
  return { weights, value: Math.log(cm), variance: doubt ** 2 };
}

function getOutlierThreshold({ dimension, clothed }: Sighting): number {
  const isBareTrunk = clothed === 0 && TRUNK_WIDTHS.includes(dimension);
  return isBareTrunk ? OUTLIER_THRESHOLD.bareTrunk : OUTLIER_THRESHOLD.default;
}

/** Conditions `prior` on `sightings`, with extra variance for any that the others contradict. */
function weighEvidence(prior: Belief, sightings: Sighting[]): Belief {
  const observations = sightings.map(toObservation);
  const tempered = observations.map((observation, i) => {
    const others = observations.filter(other => other !== observation).reduce(observe, prior);
    const { miss, variance } = surpriseAt(others, observation);
    const threshold = getOutlierThreshold(sightings[i]);
    const excess = Math.max(0, miss ** 2 / threshold - variance);
    return { ...observation, variance: observation.variance + excess };
  });
  return tempered.reduce(observe, prior);
}

function eachMeasure(value: (measure: Measure) => number): BodyMeasures {
  return {
    shouldersCm: value('shouldersCm'),
    chestCm: value('chestCm'),
    waistCm: value('waistCm'),
    hipsCm: value('hipsCm'),
    legCm: value('legCm'),
  };
}

/**
 * The likeliest body of that height to have given these sightings. `heightDoubt` is the standard
 * deviation of the height, as a share of it.
 */
export function inferBody(sightings: Sighting[], heightCm: number, heightDoubt = 0) {
  const plausible = sightings.filter(({ cm }) => cm > 0 && cm < heightCm);
  const [woman, man] = [populations.women, populations.men].map(population =>
    weighEvidence(priorFor(population, heightCm), plausible),
  );
  // Nobody is asked their sex: the outline decides how much each population counts.
  const share = sigmoid(woman.evidence - man.evidence);
  const blend = (value: (belief: Belief) => number) => mix(value(man), value(woman), share);

  const logOf = (measure: Measure) => blend(({ mean }) => mean[DIMENSIONS.indexOf(measure)]);
  const measures = eachMeasure(measure => {
    const { min, max } = BODY_BOUNDS_CM[measure];
    return roundToTenth(clamp(Math.exp(logOf(measure)), min, max));
  });
  const errorCm = eachMeasure(measure => {
    const i = DIMENSIONS.indexOf(measure);
    const variance = blend(
      ({ mean, covariance }) => covariance[i][i] + (mean[i] - logOf(measure)) ** 2,
    );
    return Math.ceil(measures[measure] * NINE_IN_TEN * Math.sqrt(variance + heightDoubt ** 2));
  });
  return { measures, errorCm };
}
