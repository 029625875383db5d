import { EmptyState } from '../../ui/EmptyState';

export function Unavailable() {
  return (
    <EmptyState
      icon="lock"
      title="This item is unavailable"
      message="The course has retired it, or it is beyond the levels that your subscription covers."
    />
  );
}
