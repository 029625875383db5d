import { itemRecordQuery } from '../../state/item';
import { useQuery } from '../../state/useQuery';
import { ItemDetail } from '../../study/item/ItemDetail';
import { ItemHeader } from '../../study/item/ItemHeader';
import { useNavigator, useParams } from '../../study/routes';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/useLayout';

export function ItemScreen() {
  const { id } = useParams('Item');
  const navigator = useNavigator();
  const record = useQuery(itemRecordQuery, id);
  return (
    <Screen
      testID={`item-${id}`}
      width={useLayout().wide ? 'wide' : 'readable'}
      header={<ItemHeader record={record} onBack={() => navigator.goBack()} />}
    >
      <ItemDetail record={record} fullWidth />
    </Screen>
  );
}
