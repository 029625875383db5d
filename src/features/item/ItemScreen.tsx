import { ItemDetail } from '../../study/item/ItemDetail';
import { ItemHeader } from '../../study/item/ItemHeader';
import { useNavigator, useParams } from '../../study/routes';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/useLayout';

export function ItemScreen() {
  const { id } = useParams('Item');
  const navigator = useNavigator();
  return (
    <Screen
      testID={`item-${id}`}
      width={useLayout().wide ? 'wide' : 'readable'}
      header={<ItemHeader subjectId={id} onBack={() => navigator.goBack()} />}
    >
      <ItemDetail subjectId={id} fullWidth />
    </Screen>
  );
}
