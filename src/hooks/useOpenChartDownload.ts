import { useNavigation } from '@react-navigation/native';
import type { BoundingBox } from '../utils/geodesy';
import { useSubscriberGate } from './useSubscriberGate';

/** Returns a function that opens the download screen through the subscriber gate, framing `area` if given. */
export function useOpenChartDownload(): (area?: { bbox: BoundingBox; name?: string }) => void {
  const navigation = useNavigation();
  const runAsSubscriber = useSubscriberGate();
  return area => runAsSubscriber(() => navigation.navigate('ChartDownload', area));
}
