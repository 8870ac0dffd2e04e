import { useNavigation } from '@react-navigation/native';
import { getItemCoordinates, type Item } from '../domain/item';
import { useStores } from './useAppStore';
import { useFrameCoordinates } from './useFrameCoordinates';
import { useOpenMap } from './useOpenMap';

/** Returns a function that frames the points and areas among `items`, or else opens the first line. */
export function useShowImportedItems(): (items: Item[]) => void {
  const navigation = useNavigation();
  const { map } = useStores();
  const openMap = useOpenMap();
  const frameCoordinates = useFrameCoordinates();
  return items => {
    const mappedItems = items.filter(({ kind }) => kind === 'point' || kind === 'area');
    const [item] = mappedItems.length > 0 ? mappedItems : items;
    const { centerOn, setSelection } = map.getState();
    openMap();
    if (mappedItems.length > 1) {
      setSelection(null);
      frameCoordinates(mappedItems.flatMap(getItemCoordinates));
    } else if (item?.kind === 'track') {
      navigation.navigate('TrackDetail', { trackId: item.record.id });
    } else if (item?.kind === 'point') {
      setSelection({ kind: item.kind, id: item.record.id });
      centerOn(item.record);
    } else if (item) {
      setSelection({ kind: item.kind, id: item.record.id });
      frameCoordinates(getItemCoordinates(item));
    }
  };
}
