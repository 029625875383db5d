import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  acknowledgeRefusals,
  uploadCountsQuery,
  uploadLogQuery,
  type Upload,
} from '../../state/uploads';
import { useApp, useNow } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator } from '../../study/routes';
import { Button } from '../../ui/Button';
import { SectionLabel } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SubjectRow } from '../../ui/SubjectRow';
import { space } from '../../ui/tokens';
import { useContentStyle } from '../../ui/useContentStyle';
import { logRows, type Group, type LogRow } from './logRows';
import { SyncSummary } from './SyncSummary';
import { describeUpload } from './wording';

export function SyncStatusScreen() {
  const app = useApp();
  const { goBack } = useNavigator();
  const content = useContentStyle();
  const counts = useQuery(uploadCountsQuery);
  const log = useQuery(uploadLogQuery);
  const [opened, setOpened] = useState<Group[]>([]);

  useEffect(() => {
    if (counts?.unseenRefusals) acknowledgeRefusals(app);
  }, [app, counts]);

  function renderRow({ item: row }: { item: LogRow }) {
    if (row.kind === 'title') {
      return (
        <View style={styles.title}>
          <SectionLabel>{row.title}</SectionLabel>
        </View>
      );
    }
    return row.kind === 'upload' ? (
      <CardRow first={row.first} last={row.last}>
        <UploadRow upload={row.upload} />
      </CardRow>
    ) : (
      <CardRow first={false} last>
        <Button
          label={row.label}
          variant="quiet"
          tone="ink"
          onPress={() => setOpened([...opened, row.group])}
        />
      </CardRow>
    );
  }

  return (
    <Screen title="Sync status" onBack={goBack} scroll={false}>
      {counts && log ? (
        <FlatList
          data={logRows(log, opened)}
          renderItem={renderRow}
          windowSize={5}
          contentContainerStyle={content}
          ListHeaderComponent={<SyncSummary counts={counts} />}
          ListEmptyComponent={
            <EmptyState
              icon="upload"
              title="No uploads lately"
              message="Your reviews, lessons and synonyms are listed here as they go to the service."
            />
          }
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function UploadRow({ upload }: { upload: Upload }) {
  const { push } = useNavigator();
  const detail = describeUpload(upload, useNow());
  return upload.subject ? (
    <SubjectRow
      subject={upload.subject}
      detail={detail}
      trailing={null}
      onPress={id => push('Item', { id })}
    />
  ) : (
    <ListRow icon="lock" label="An item that is no longer available" detail={detail} />
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.md, paddingBottom: space.sm } });
