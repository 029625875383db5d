import { StyleSheet } from 'react-native';
import { useNavigator } from '../../study/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { space } from '../../ui/tokens';
import { Count } from './Count';
import { ResumeOffer } from './ResumeOffer';

/** `main` makes this the screen's main action, for when no reviews are due. */
export function LessonsCard({ count, main }: { count: number; main: boolean }) {
  const navigator = useNavigator();
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Count count={count} noun="lesson" variant="title" />
        <Button
          label="Pick lessons"
          variant={main && count > 0 ? 'primary' : 'secondary'}
          onPress={() => navigator.navigate('LessonPicker')}
        />
      </Row>
      <ResumeOffer purpose="lesson" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md } });
