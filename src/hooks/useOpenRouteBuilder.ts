import { useNavigation } from '@react-navigation/native';
import { useSubscriberGate } from './useSubscriberGate';

/** The returned function edits the route with `routeId`, or starts a new one. */
export function useOpenRouteBuilder(): (routeId?: string) => void {
  const navigation = useNavigation();
  const runAsSubscriber = useSubscriberGate();
  return routeId => runAsSubscriber(() => navigation.navigate('RouteBuilder', { routeId }));
}
