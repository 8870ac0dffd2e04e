import { hasSampleData } from '../../dev/sampleData';

export { getSampleDataPath } from '../../dev/sampleData';

/** Reports its tests as skipped where the sample data is absent. */
export const describeWithSampleData = hasSampleData() ? describe : describe.skip;
