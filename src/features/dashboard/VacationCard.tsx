import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';

export function VacationCard() {
  return (
    <Card gap="none">
      <EmptyState
        icon="vacation"
        title="You are on vacation"
        message="Reviews, lessons and reminders are paused, and unsent work is kept. End the vacation on the WaniKani website, then refresh."
      />
    </Card>
  );
}
