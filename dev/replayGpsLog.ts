import type { Fix } from '../src/domain/fix';
import { createFixValidator } from '../src/domain/fixValidation';
import { createTrackLine, getLineLengthM } from '../src/domain/trackLine';
import { createTrackSampler } from '../src/domain/trackSampler';

interface ReplayResult {
  distanceM: number;
  sampleCount: number;
  segmentCount: number;
}

/** Records `fixes` with the app's own rules, each as if it arrived at its timestamp. */
export function replayGpsLog(fixes: Fix[]): ReplayResult {
  const validateFix = createFixValidator();
  const samples = fixes
    .flatMap(fix => validateFix(fix, fix.timeMs) ?? [])
    .flatMap(createTrackSampler().addFix);
  return {
    distanceM: getLineLengthM(createTrackLine({ isRecorded: true, samples })),
    sampleCount: samples.length,
    segmentCount: new Set(samples.map(sample => sample.segmentIndex)).size,
  };
}
